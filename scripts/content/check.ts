import { parseArgs } from 'node:util';
import { checkContent } from './checks/checkContent';
import { runCommand } from './command';
import { placesFor } from './places';
import { Refusal } from './problems';
import { shortPath } from './source/yamlFile';

runCommand('npm run content:check -- [--from DIR] [--to DIR]', () => {
  const { values } = parseArgs({ options: { from: { type: 'string' }, to: { type: 'string' } } });
  const places = placesFor(values);
  const problems = checkContent(places);
  if (problems.length > 0) throw new Refusal(problems);
  console.log(`The bank in ${shortPath(places.bank)} passes, and ${shortPath(places.data)} matches it.`);
});
