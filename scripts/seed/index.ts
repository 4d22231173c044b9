import { parseArgs } from 'node:util';
import { learnerHistory } from './learner';
import { storedForm } from './storedForm';

const { values } = parseArgs({
  options: { answers: { type: 'string' }, premium: { type: 'boolean', default: false } },
});

if (/^\d+$/.test(values.answers ?? '')) {
  const events = learnerHistory(Number(values.answers), Date.now());
  console.log(JSON.stringify(storedForm(events, { isPremium: values.premium })));
} else {
  console.error('Usage: npm run -s seed -- --answers N [--premium], where N is a whole number.');
  process.exitCode = 1;
}
