import { poolOf } from '../data/bank';
import { dayOf } from '../domain/day';
import { drawPaper } from '../domain/draw';
import { openExam } from '../domain/exam';
import type { ExamMode, Prediction } from '../domain/history';
import { favouritesOf } from '../domain/summary';
import { afterPaint } from '../lib/afterPaint';
import { newId } from '../lib/ids';
import { beginExam, useExam } from './exam';
import { sharedPrediction } from './figures';
import { settingsCell } from './settings';
import { loadHistory, useStudy } from './study';

export type ExamSetup = { mode: ExamMode; questionCount: number; timerMinutes: number | null };

function currentPrediction(): Prediction | null {
  const { events } = useStudy.getState();
  return events && sharedPrediction(events, settingsCell.get().licenceClass, dayOf(Date.now()));
}

/** Does the part of starting an exam that grows with the history, while the user is still choosing. */
export async function prepareExam(): Promise<void> {
  await afterPaint();
  await loadHistory();
  await afterPaint();
  currentPrediction();
}

/** Gives false, and does nothing, while another exam is open: a double tap starts one. */
export async function startExam({ mode, questionCount, timerMinutes }: ExamSetup): Promise<boolean> {
  await loadHistory();
  if (useExam.getState().exam) return false;
  const { licenceClass } = settingsCell.get();
  const pool = poolOf(licenceClass);
  const ids = mode === 'MOCK' ? [...pool.keys()] : favouritesOf(useStudy.getState().summary, pool);
  const paper = drawPaper(
    ids.map((id) => pool.get(id)!),
    questionCount,
    Math.random,
  );
  const prediction = mode === 'MOCK' ? currentPrediction() : null;
  void beginExam(openExam(newId(), { mode, licenceClass, timerMinutes, prediction }, paper, Date.now()));
  return true;
}
