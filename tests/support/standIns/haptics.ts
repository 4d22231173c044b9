import { device } from '../device';

export const NotificationFeedbackType = { Success: 'success', Error: 'error' };
export const notificationAsync = async (type: string) => device.buzzes.push(type);
