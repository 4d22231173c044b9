import { poolOf } from '../../src/data/bank';
import { range } from '../../src/domain/collections';
import {
  answer,
  byId,
  choose,
  given,
  has,
  launch,
  leaveFor,
  PHONE,
  resize,
  screen,
  shownQuestion,
  TABLET,
  tap,
  tapText,
  wait,
  within,
} from '../support/app';
import { device, failDisk, seoul } from '../support/device';
import { answered, march, mock, someIds, starred } from '../support/history';

const [OVERDUE, DUE, LATER] = ['Q0412', 'Q1201', 'Q0101'];
const threeNotes = () => [
  answered(march(6), OVERDUE, 'wrong'),
  answered(march(9), DUE, 'wrong'),
  answered(march(10), LATER, 'wrong'),
];
const rows = () => screen.queryAllByTestId(/^row-/).map((row) => row.props.testID.slice(4));

test('Home moves on at midnight untouched, and on coming back', async () => {
  given(
    someIds(30).map((id) => answered(march(10), id, 'right')),
    { examDate: march(15) },
  );
  jest.setSystemTime(seoul('03-10 23:59'));
  await launch();
  expect(byId('home-goal')).toHaveTextContent('30/30');
  expect(byId('home-dday')).toHaveTextContent('D-5');
  await wait(60_000);
  expect(byId('home-goal')).toHaveTextContent('0/30');
  expect(byId('home-dday')).toHaveTextContent('D-4');
  await leaveFor(4 * 86_400_000);
  expect(byId('home-dday')).toHaveTextContent('D-Day');
  await leaveFor(86_400_000);
  await tapText('Exam date passed — update?');
  expect(has('exam-date-row')).toBe(true);
});

test('Home, the notebook and the chart agree on what is due', async () => {
  given(threeNotes());
  await launch();
  expect(byId('home-due')).toHaveTextContent('2 due');
  await tap('tab-statistics');
  expect(byId('chart-due-readout')).toHaveTextContent('10 March, 2 due');
  await tapText('Open notebook');
  expect(rows()).toEqual([OVERDUE, DUE]);
});

test('the notebook filters, removes for good, and reviews what it shows', async () => {
  given(threeNotes());
  await launch();
  await tap('home-notebook');
  await choose('notebook-topic', 'Stopping and parking');
  expect(rows()).toEqual([DUE]);
  await tap(`remove-${DUE}`);
  await launch();
  await tap('home-notebook', 'notebook-start');
  expect(byId('progress')).toHaveTextContent('1/2');
  await answer(true);
  await tap('close');
  expect(byId(`row-${OVERDUE}`)).toHaveTextContent(/Next review tomorrow/);
});

test('quick review starts with the most overdue, and marks each answer at once', async () => {
  given(threeNotes());
  await launch();
  await tap('home-quick');
  const asked = [];
  for (const count of range(1, 10)) {
    asked.push(shownQuestion().id);
    expect(has('explanation')).toBe(false);
    await answer(count > 1);
    expect(byId('verdict')).toHaveTextContent(count > 1 ? 'Correct' : 'Wrong');
    expect(has('explanation')).toBe(true);
    await tap('next');
  }
  expect(asked.slice(0, 3)).toEqual([OVERDUE, DUE, LATER]);
  expect(device.buzzes).toEqual(['error', ...Array(9).fill('success')]);
  expect(byId('drill-summary')).toHaveTextContent(/9 of 10 correct/);
});

test('Suggested review is locked until bought, then gives reasons and starts with one tap', async () => {
  given(threeNotes());
  await launch();
  await tap('suggested-locked', 'paywall-buy');
  expect(byId('suggested')).toHaveTextContent(/Missed once · 3 days overdue/);
  await tap('suggested-start');
  expect(byId('progress')).toHaveTextContent('1/2');
});

test('a change of class filters the lists and keeps the history', async () => {
  const carsOnly = [...poolOf('C2').keys()].find((id) => !poolOf('MOPED').has(id));
  given([
    answered(march(10), carsOnly, 'wrong'),
    answered(march(10), OVERDUE, 'wrong'),
    ...starred([carsOnly, OVERDUE]),
  ]);
  await launch();
  await tap('tab-settings');
  await choose('settings-class', 'Moped');
  await tap('tab-home', 'home-favourites');
  expect(rows()).toEqual([OVERDUE]);
  await tap(`unstar-${OVERDUE}`, 'back', 'home-guide');
  expect(screen.getByText(/16/)).toBeOnTheScreen();
  await tap('back', 'tab-statistics');
  expect(has('statistics-start')).toBe(true);
  await tap('tab-settings');
  await choose('settings-class', 'Class 2 ordinary');
  await tap('tab-topics');
  expect(byId('topic-signs')).toHaveTextContent(/0 of \d correct/);
  await tap('tab-home', 'home-favourites');
  expect(rows()).toEqual([carsOnly]);
});

test('a removed question is hidden, while its score and day stay as recorded', async () => {
  const exam = mock(march(10), 39);
  exam.attempt.items[39].questionId = 'Q9999';
  given([exam, ...starred(['Q9999'])]);
  await launch();
  expect(byId('home-goal')).toHaveTextContent('40/30');
  expect(byId('home-notebook')).toHaveTextContent(/No mistakes yet/);
  await tap('tab-statistics');
  expect(byId('stat-accuracy')).toHaveTextContent(/39 of 39/);
  await tap('open-exams', 'exam-row');
  expect(byId('result-score')).toHaveTextContent('98');
  expect(has('result-retry')).toBe(false);
});

test('a tablet shows a list with its detail, and a resize keeps the choice', async () => {
  given(threeNotes());
  await launch({ size: TABLET });
  await tap('home-notebook', `row-${DUE}`);
  expect(within(byId('detail-pane')).getByTestId(`question-${DUE}`)).toBeOnTheScreen();
  await resize(PHONE);
  expect([has('detail-pane'), has(`question-${DUE}`)]).toEqual([false, true]);
});

describe('trouble', () => {
  test('a failed read is shown, and an answer meanwhile overwrites nothing', async () => {
    given([7, 8, 9].map((date) => mock(march(date), 30)));
    failDisk('read');
    await launch();
    expect(byId('storage-notice')).toHaveTextContent(/could not be read/);
    await tap('home-quick');
    await answer(true);
    failDisk(null);
    await wait(5000);
    await launch();
    await tap('tab-statistics');
    expect(byId('stat-accuracy')).toHaveTextContent(/91 of 121/);
  });

  test('damage is told once, and a newer version’s data is left alone', async () => {
    given([mock(march(10), 30)]);
    device.stored.set('study/snapshot', 'nonsense');
    await launch();
    expect(byId('home-goal')).toHaveTextContent('40/30');
    await tapText('OK');
    await launch();
    expect(has('storage-notice')).toBe(false);
    device.stored.set('study/version', '2');
    await launch();
    expect(screen.getByText('Update the app to go on')).toBeOnTheScreen();
  });

  test('a screen that fails to render offers a way on', async () => {
    given();
    await launch();
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    require('../../src/data/guide').GUIDES.en = {};
    await tap('home-guide');
    expect(byId('crashed')).toHaveTextContent(/could not be shown/);
    await tap('crash-home');
    expect(has('home-goal')).toBe(true);
    logged.mockRestore();
  });
});
