import type * as Phone from './reminders';

// A browser cannot schedule a notification, and Settings says so.
export const nameReminderChannel: typeof Phone.nameReminderChannel = async () => {};
export const reminderPermission: typeof Phone.reminderPermission = async () => 'unsupported';
export const replaceReminders: typeof Phone.replaceReminders = async () => {};
