import { exitWith } from './errors';
import { formatReports } from './formatReports';
import { readReports } from './reportStore';
import { readDbFile } from './settings';

try {
  console.log(formatReports(readReports(readDbFile())));
} catch (error) {
  exitWith(error);
}
