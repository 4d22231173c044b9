import { parseArgs } from 'node:util';
import { runCommand } from './command';
import { APP_DATA } from './places';
import { describeProblem, refuse } from './problems';
import { importWorkbook } from './workbook/importWorkbook';

const USAGE = 'npm run content:import -- BOOK.xlsx --out DIR [--replace]';

runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, replace: { type: 'boolean' } },
  });
  const { out, replace } = values;
  if (!out || positionals.length !== 1) refuse('Usage', USAGE);

  const { bank, notes } = await importWorkbook({ workbook: positionals[0], out, data: APP_DATA, replace });
  const { languages, version } = bank.settings;
  for (const note of notes) console.warn(`Note: ${describeProblem(note)}`);
  console.log(
    `Imported ${bank.questions.length} questions (${languages.join(', ')}) and ${bank.pictures.size} pictures into ${out} as bank version ${version}.`,
  );
  console.log(`To ship them: npm run content:build -- --from ${out}`);
});
