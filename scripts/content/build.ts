import { parseArgs } from 'node:util';
import { buildContent } from './bundle/buildContent';
import { runCommand } from './command';
import { placesFor } from './places';
import { describeProblem } from './problems';
import { shortPath } from './source/yamlFile';

runCommand('npm run content:build -- [--from DIR] [--to DIR] [--skip-broken]', async () => {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, to: { type: 'string' }, 'skip-broken': { type: 'boolean' } },
  });
  const places = placesFor(values);
  const { questions, pictures, rendered, skipped } = await buildContent(places, values['skip-broken']);
  for (const problem of skipped) console.warn(`Skipped ${describeProblem(problem)}`);
  console.log(
    `Built ${questions} questions and ${pictures} pictures (${rendered} redrawn) from ${shortPath(places.bank)} into ${shortPath(places.data)}.`,
  );
});
