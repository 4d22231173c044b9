import {
  byId,
  choose,
  fire,
  given,
  has,
  launch,
  leaveFor,
  pickMoment,
  screen,
  setOnline,
  tap,
  wait,
} from '../support/app';
import { device, seoul, setZone } from '../support/device';
import { fakeSender } from '../support/fakeSender';
import { march, mock, starred } from '../support/history';

const pendingTimes = () => device.notifications.pending.map(({ at }) => at);

async function openSettings(events = [], settings = {}) {
  given(events, settings);
  await launch();
  await tap('tab-settings');
}

async function typeGoal(text) {
  await fire(byId('goal-input'), 'changeText', text);
  await fire(byId('goal-input'), 'submitEditing');
}

test('onboarding wants a class and a goal in range, and asks to notify only with a date', async () => {
  await launch();
  await tap('onboarding-done');
  expect(screen.getByText('Choose a licence class to start.')).toBeOnTheScreen();
  await typeGoal('5');
  await tap('class-C1', 'onboarding-done');
  expect(screen.getByText('Enter a whole number from 10 to 200.')).toBeOnTheScreen();
  await typeGoal('45');
  await pickMoment('exam-date', seoul('03-22 00:00'));
  await tap('onboarding-done');
  await launch();
  expect(byId('home-goal')).toHaveTextContent('0/45');
  expect(byId('home-dday')).toHaveTextContent('D-12');
  expect([device.notifications.asks, pendingTimes().length]).toEqual([1, 3]);
});

test('settings last, and a goal out of range changes nothing', async () => {
  await openSettings();
  await typeGoal('50');
  await typeGoal('201');
  expect(screen.getByText('Enter a whole number from 10 to 200.')).toBeOnTheScreen();
  await choose('settings-count', '30 questions');
  await choose('settings-timer', 'Off');
  await choose('settings-language', '한국어');
  await launch();
  expect(byId('home-goal')).toHaveTextContent('0/50');
  expect(byId('home-mock')).toHaveTextContent(/30문제 · 시간제한 없음/);
  await tap('home-quick');
  expect(byId('stem')).toHaveTextContent(/[가-힣]/);
});

test('a reset asks first, and keeps settings and Premium', async () => {
  await openSettings([mock(march(10), 20), ...starred(['Q0412'])], { isPremium: true, dailyGoal: 50 });
  await tap('settings-reset', 'cancel', 'tab-home');
  expect(byId('home-goal')).toHaveTextContent('40/50');
  await tap('tab-settings', 'settings-reset', 'confirm');
  await launch();
  expect(byId('home-goal')).toHaveTextContent('0/50');
  expect(byId('suggested')).toHaveTextContent(/Nothing is due/);
  await tap('home-favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

describe('reminders', () => {
  test('are three, however often they are saved, and none once the date is cleared', async () => {
    await openSettings();
    await pickMoment('exam-date', seoul('03-20 00:00'));
    await pickMoment('exam-date', seoul('03-20 00:00'));
    await launch();
    expect(pendingTimes()).toEqual(['03-13 08:00', '03-19 08:00', '03-20 08:00'].map(seoul));
    await tap('tab-settings', 'clear-date');
    expect(pendingTimes()).toEqual([]);
  });

  test('skip the past, and follow the reminder time and the zone', async () => {
    device.notifications.status = 'granted';
    await openSettings([], { examDate: march(15) });
    expect(pendingTimes()).toEqual(['03-14 08:00', '03-15 08:00'].map(seoul));
    await pickMoment('reminder-time', seoul('03-10 21:15'));
    await leaveFor(1000, () => setZone('Europe/London'));
    expect(pendingTimes()).toEqual(['2027-03-14T21:15Z', '2027-03-15T21:15Z'].map(Date.parse));
  });
});

describe('Premium', () => {
  test.each([
    ['refuse', 'The purchase was refused'],
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The store could not be reached. Try again later.'],
  ])('stays off when the store is set to %s', async (outcome, message) => {
    await openSettings();
    await choose('settings-outcome', outcome);
    await tap('settings-buy', 'paywall-buy');
    expect(screen.getByText(message)).toBeOnTheScreen();
    await tap('sheet-close');
    expect(has('premium-active')).toBe(false);
  });

  test('is restored, is cached while the store is slow, and follows the store once it answers', async () => {
    await openSettings();
    device.stored.set('local-store/premium', 'true');
    await tap('settings-restore');
    expect(has('premium-active')).toBe(true);
    device.stored.delete('local-store/premium');
    device.beforeDisk = (_, key) => key.startsWith('local-store') && new Promise((done) => setTimeout(done, 20_000));
    await launch();
    expect(has('suggested')).toBe(true);
    await wait(41_000);
    await wait(10);
    expect(has('suggested-locked')).toBe(true);
  });
});

describe('a report', () => {
  async function writeReport(options = {}) {
    given();
    await launch(options);
    await tap('home-quick', 'report');
  }

  test('needs a reason, takes 500 code points, and is not discarded unasked', async () => {
    await writeReport();
    await fire(byId('report-comment'), 'changeText', '🚗'.repeat(501));
    await tap('report-send');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Choose a reason.',
      'Keep it to 500 characters.',
    ]);
    await tap('sheet-close', 'cancel', 'reason-OTHER');
    await fire(byId('report-comment'), 'changeText', '🚗'.repeat(500));
    await tap('report-send');
    for (let launches = 0; launches < 3; launches++) await launch();
    await tap('tab-settings', 'settings-reports');
    expect(byId('report-QUEUED')).toHaveTextContent(new RegExp('🚗'.repeat(500)));
  });

  test('fails after three tries, across a restart, and can be retried', async () => {
    const sender = fakeSender('timeout');
    await writeReport({ prepare: sender.install });
    await tap('reason-TYPO', 'report-send');
    await wait(15_000);
    sender.outcome = 500;
    await launch({ prepare: sender.install });
    await tap('tab-settings', 'settings-reports');
    await setOnline(true);
    expect([sender.tries.length, has('report-QUEUED')]).toEqual([2, true]);
    await setOnline(false);
    await setOnline(true);
    expect([sender.tries.length, has('report-FAILED')]).toEqual([3, true]);
    sender.outcome = 'succeed';
    await tap('report-retry');
    expect(has('report-SENT')).toBe(true);
    expect(new Set(sender.tries.map((report) => report.id)).size).toBe(1);
  });
});
