import { evaluate } from './forecast/evaluate';

try {
  console.log(JSON.stringify(evaluate(process.argv.slice(2))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
