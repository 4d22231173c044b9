import { storedForm } from '../../scripts/seed/storedForm';
import { resetDevice, seoul } from '../support/device';
import { march, mock } from '../support/history';
import { launchStores, settle, setClock } from '../support/stores';

const TIMED = { mode: 'MOCK', questionCount: 20, timerMinutes: 10 };

async function inExam(setup = TIMED) {
  const app = await launchStores();
  await app.startExam(setup);
  app.answerInExam(app.exam().items[0].questionId);
  await settle();
  return app;
}

beforeEach(() => {
  setClock(seoul('03-10 23:45'));
  resetDevice(storedForm([]));
});

test('an exam that ran out while the app was dead ended at its deadline, once', async () => {
  await inExam();
  jest.setSystemTime(seoul('03-11 02:45'));
  await launchStores();
  const app = await launchStores();
  expect(await app.attempts()).toMatchObject([{ status: 'SUBMITTED', elapsedSec: 600, day: march(10), score: 5 }]);
  expect([...app.summary().recentDays.values()]).toEqual([{ day: march(10), answered: 1, correct: 1, goal: 30 }]);
  expect(app.summary().notes.size).toBe(19);
});

test('setting the clock back gives no time back, across a restart too', async () => {
  let app = await inExam();
  jest.setSystemTime(seoul('03-10 23:51'));
  await app.settleExams();
  jest.setSystemTime(seoul('03-10 20:00'));
  app = await launchStores();
  expect(app.exam().clock.elapsedMs).toBe(6 * 60_000);
  jest.setSystemTime(seoul('03-10 20:04'));
  app.tickExam();
  expect(await app.attempts()).toMatchObject([{ status: 'SUBMITTED', elapsedSec: 600 }]);
});

test('a choice after the deadline does not count', async () => {
  const app = await inExam();
  jest.setSystemTime(seoul('03-10 23:56'));
  app.answerInExam(app.exam().items[1].questionId);
  expect(await app.attempts()).toMatchObject([{ score: 5 }]);
});

test('an abandoned exam has no score, and counts its answers but not its blanks', async () => {
  const app = await inExam();
  app.answerInExam(app.exam().items[1].questionId, false);
  await app.closeExam('ABANDONED');
  expect(await (await launchStores()).attempts()).toMatchObject([{ status: 'ABANDONED', score: null, passed: null }]);
  expect(app.summary().recentDays.get(march(10))).toMatchObject({ answered: 2, correct: 1 });
  expect(app.summary().notes.size).toBe(1);
});

test('a mock stores the forecast that stood when it started', async () => {
  resetDevice(storedForm([mock(march(9), 30)]));
  const app = await inExam();
  const { prediction } = app.exam();
  await app.closeExam('SUBMITTED');
  expect(prediction.low).toBeLessThan(prediction.high);
  expect((await (await launchStores()).attempts()).map((attempt) => attempt.prediction)).toEqual([null, prediction]);
});
