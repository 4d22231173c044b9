import { refreshExams, settleExams } from './exam';
import { settingsCell } from './settings';
import { refreshStudy } from './study';
import { refreshToday } from './today';

export async function readStored(): Promise<void> {
  await Promise.all([settingsCell.refresh(), refreshStudy(), refreshExams()]);
}

/** Reads what is stored and ends any exam that ran out. Runs at launch and on each return to the app. */
export async function catchUp(): Promise<void> {
  refreshToday();
  await readStored();
  void settleExams();
}
