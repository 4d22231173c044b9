import { device } from '../device';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;

export async function getPermissionsAsync() {
  const { status } = device.notifications;
  return { status, granted: status === 'granted' };
}

export async function requestPermissionsAsync() {
  const { notifications } = device;
  notifications.asks++;
  if (notifications.status === 'undetermined') notifications.status = notifications.reply;
  return getPermissionsAsync();
}

export async function cancelAllScheduledNotificationsAsync() {
  device.notifications.pending = [];
}

export async function scheduleNotificationAsync({ content, trigger }) {
  device.notifications.pending.push({ at: trigger.date, title: content.title });
}
