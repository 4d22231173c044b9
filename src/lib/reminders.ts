import * as Notifications from 'expo-notifications';

export type ReminderPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';
export type ReminderNotice = { id: string; at: number; title: string; body: string };

const CHANNEL = 'exam-reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
export async function nameReminderChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function reminderPermission(shouldAsk: boolean): Promise<ReminderPermission> {
  const { granted, status } = await (shouldAsk
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}

export async function replaceReminders(notices: ReminderNotice[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body } of notices) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}
