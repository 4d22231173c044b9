import { storedForm } from '../../scripts/seed/storedForm';
import { seededRandom } from '../../scripts/support/seededRandom';
import { range } from '../../src/domain/collections';
import { EMPTY_SUMMARY, summaryAfter } from '../../src/domain/summary';
import { device, killApp, resetDevice, seoul } from '../support/device';
import { someIds } from '../support/history';
import { launchStores, settle, setClock } from '../support/stores';

const RUNS = Number(process.env.FAULT_RUNS ?? 50);
const IDS = someIds(25);
const HOUR = 3_600_000;

/** A user who studies at random on a failing device, and what that user may expect to find afterwards. */
async function study(seed) {
  const random = seededRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(seededRandom(-seed));
  const pick = (items) => items[Math.floor(random() * items.length)];
  /** By "attempt id/question id". An answer is finished once the app has gone quiet with no trouble on show. */
  const given = new Set<string>();
  const finished = new Set<string>();
  const damaged = new Map<string, string>();
  let unsettled: string[] = [];
  let faultRate = 0;
  let hasLogDamage = false;

  const fail = () => {
    if (random() >= faultRate) return;
    if (random() < 0.2) killApp();
    else throw new Error('The disk failed');
  };
  setClock(seoul('03-10 22:00'));
  resetDevice(storedForm([]));
  Object.assign(device, { beforeDisk: fail, afterWrite: fail });

  let app;
  let life;
  async function relaunch() {
    unsettled = [];
    life = device.life + 1;
    app = await launchStores();
  }
  function note(answer) {
    given.add(answer);
    unsettled.push(answer);
  }

  const actions = {
    practise: () =>
      range(1, pick([1, 1, 30])).forEach(() => ((id) => note(`${app.practise(id, random() < 0.6)}/${id}`))(pick(IDS))),
    start: () => void app.startExam({ mode: 'MOCK', questionCount: 20, timerMinutes: pick([null, 10]) }),
    answer() {
      app.tickExam();
      const item = app.exam()?.items.find(({ selected }) => selected.length === 0);
      if (!item) return;
      note(`${app.exam().id}/${item.questionId}`);
      app.answerInExam(item.questionId, random() < 0.6);
    },
    close: () => void app.closeExam(pick(['SUBMITTED', 'ABANDONED'])),
    star: () => app.toggleFavourite(pick(IDS)),
    goal: () => void app.changeSettings({ dailyGoal: pick([10, 50]) }),
    readHistory: () => void app.loadHistory(),
    comeBack: () => void app.catchUp(),
    changeClock: () => jest.setSystemTime(Date.now() + pick([-30, -1, 0.1, 3, 50]) * HOUR),
    changeDisk: () => (faultRate = pick([0, 0, 0.03, 0.3])),
    kill: killApp,
    reset() {
      void app.record({ kind: 'reset' });
      finished.clear();
      unsettled = [];
      for (const key of damaged.keys()) if (key.includes('log')) damaged.delete(key);
      return (hasReset = true);
    },
    async damage() {
      await settle();
      const key = pick([...device.stored.keys()]);
      const text = device.stored.get(key);
      // What a value held cannot be read from it once it is damaged. It has to stay on the disk, untouched.
      for (const answer of given) if (text.includes(answer.split('/')[0])) finished.delete(answer);
      unsettled = [];
      device.stored.set(key, pick([`${text.slice(0, text.length / 2)}\u0000`, '{}', '', '[[1]]']));
      if (!(hasReset && key.includes('log'))) damaged.set(key, device.stored.get(key));
      hasLogDamage ||= key.includes('log');
    },
  };
  let hasReset = false;
  const common = ['practise', 'practise', 'answer', 'answer', 'answer', 'start', 'close', 'changeDisk'];
  const rare = ['kill', 'kill', 'star', 'goal', 'readHistory', 'comeBack', 'changeClock', 'changeClock', 'damage'];

  await relaunch();
  for (let step = 0; step < 60; step++) {
    await actions[random() < 0.01 ? 'reset' : pick(random() < 0.7 ? common : rare)]();
    if (random() < 0.7) {
      await settle();
      if (life === device.life && !app.health().trouble) unsettled.splice(0).forEach((answer) => finished.add(answer));
    }
    if (life !== device.life) await relaunch();
  }
  faultRate = 0;
  await relaunch();
  return { app, given, finished, damaged, hasLogDamage };
}

test.each(range(1, RUNS))(
  'run %i of kills, disk faults, damage and clock changes loses and repeats nothing',
  async (seed) => {
    const { app, given, finished, damaged, hasLogDamage } = await study(seed);
    const held = [...(await app.attempts()), ...[app.exam() ?? []].flat()].flatMap(({ id, items }) =>
      items.filter((item) => item.selected.length > 0).map((item) => `${id}/${item.questionId}`),
    );
    expect(app.health().trouble).toBeNull();
    expect(new Set(held).size).toBe(held.length);
    expect([...finished].filter((answer) => !held.includes(answer))).toEqual([]);
    expect(held.filter((answer) => !given.has(answer))).toEqual([]);
    for (const [key, text] of damaged) expect(device.stored.get(key)).toBe(text);

    // The snapshot may remember what a damaged chunk held. Otherwise it agrees with the log.
    const rebuilt = summaryAfter(EMPTY_SUMMARY, app.useStudy.getState().events);
    const contents = ({ notes, progress, favourites, recentDays }) =>
      [notes, progress.C2, favourites, recentDays].map(Object.fromEntries);
    if (!hasLogDamage) expect(contents(app.summary())).toEqual(contents(rebuilt));
  },
);
