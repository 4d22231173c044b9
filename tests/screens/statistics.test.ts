import { learnerHistory } from '../../scripts/seed/learner';
import { range } from '../../src/domain/collections';
import { SUBJECTS } from '../../src/store/statisticsView';
import { byId, fire, given, has, launch, screen, shownQuestion, TABLET, tap, within } from '../support/app';
import { device } from '../support/device';
import { answered, march, mock, someIds } from '../support/history';

async function openStatistics(events, settings = {}, options = {}) {
  given(events, settings);
  await launch(options);
  await tap('tab-statistics');
}

const touch = (id, locationX) => fire(byId(id), 'responderGrant', { nativeEvent: { locationX, locationY: 20 } });
const everything = () =>
  JSON.stringify(screen.toJSON(), (key, value) =>
    key.startsWith('_') ? undefined : Number.isNaN(value) ? 'NaN' : value,
  );

test('after practice alone it says what the forecast needs, and shows no data as a dash', async () => {
  await openStatistics(someIds(9).map((id, index) => answered(march(1), id, index < 6 ? 'right' : 'wrong')));
  expect(byId('forecast-needs')).toHaveTextContent(/31 more questions/);
  expect(byId('stat-accuracy')).toHaveTextContent(/67%.*6 of 9/);
  expect(byId('stat-coverage')).toHaveTextContent(/^9 of \d+ seen/);
  expect(has('weak-topic')).toBe(false);
  await tap('period-7');
  expect(byId('stat-accuracy')).toHaveTextContent(/^—/);
  expect(everything()).not.toContain('NaN');
  await tap('next-step');
  expect(has('setup-start')).toBe(true);
});

test('the period drives accuracy and exams, with the change from the period before', async () => {
  await openStatistics([mock(march(2), 20), mock(march(9), 30), mock(march(10), 40, 40, { mode: 'FAV_MOCK' })]);
  expect(byId('card-exams')).toHaveTextContent(/75Latest63Average1\/2Passed/);
  await tap('period-7');
  expect(byId('stat-accuracy')).toHaveTextContent(/70 of 80/);
  expect(byId('stat-change')).toHaveTextContent('Up 38 points on the 7 days before');
});

test.each([[[34]], [[28, 28]], [range(1, 500).map((index) => index % 41)]])(
  'the score line draws and reads out its points (%#)',
  async (rights) => {
    await openStatistics(rights.map((right) => mock(march(9), right)));
    const marks = screen
      .getAllByTestId('chart-scores-marks', { includeHiddenElements: true })
      .map((path) => path.props.d)
      .join('');
    // A pass is a dot, drawn from one start; a fail is a cross, drawn from two.
    expect(marks.match(/M/g)).toHaveLength(rights.length + rights.filter((right) => right < 24).length);
    expect(everything()).not.toContain('NaN');
    await touch('chart-scores', 0);
    expect(byId('chart-scores-readout')).toHaveTextContent(
      new RegExp(`^9 March, ${Math.round(rights[0] * 2.5)} points`),
    );
    expect(
      within(byId('chart-scores'))
        .getAllByLabelText(/points?,/)
        .flatMap((stop) => stop.props['aria-label'].split('; ')),
    ).toHaveLength(rights.length);
  },
);

test('a goal bar reads out to a screen reader and to a touch, which lets the page scroll', async () => {
  await openStatistics([
    ...someIds(12).map((id) => answered(march(9), id, 'right')),
    answered(march(8), 'Q0412', 'right', { licenceClass: 'C1' }),
  ]);
  expect(screen.getByLabelText('9 March, 12 of 30')).toBeOnTheScreen();
  expect(byId('stat-streak')).toHaveTextContent(/^2 days/);
  expect(byId('card-goal')).toHaveTextContent(/every licence class/);
  await touch('chart-goal', 0);
  expect(byId('chart-goal-readout')).toHaveTextContent('25 February, no answers');
  expect(byId('chart-goal').props.onResponderTerminationRequest()).toBe(true);
});

test('only the topic charts are locked, and a weak topic is one tap from practice', async () => {
  await openStatistics(learnerHistory(400, Date.now()));
  expect([screen.getAllByTestId('weak-topic').length, has('chart-topics')]).toEqual([3, false]);
  await tap('chart-locked', 'paywall-buy');
  expect(has('chart-topics')).toBe(true);
  const pill = within(screen.getAllByTestId('weak-topic')[0]).getByRole('button');
  await fire(pill, 'press');
  expect(`practise-${shownQuestion().topicId}`).toBe(pill.props.testID);
});

test.each(['en', 'ko'])('every detail opens beside the cards on a tablet, in %s', async (language) => {
  device.language = language;
  await openStatistics(learnerHistory(600, Date.now()), { isPremium: true, examDate: march(20) }, { size: TABLET });
  expect(has('pace')).toBe(true);
  const shown = new Set();
  for (const id of [...SUBJECTS.map((subject) => `open-${subject}`), 'open-topics', 'open-topic-signs']) {
    await tap(id);
    shown.add(within(byId('detail-pane')).getAllByRole('heading')[0].props.children);
    expect(everything()).not.toMatch(/NaN|{{/);
  }
  expect(shown.size).toBe(SUBJECTS.length + 1);
  await fire(screen.getAllByTestId(/^link-/)[0], 'press');
  expect(has('explanation')).toBe(true);
});
