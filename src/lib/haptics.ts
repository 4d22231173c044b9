import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzzForAnswer(isCorrect: boolean): void {
  // A device without a motor rejects, and the answer is shown on screen anyway.
  notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(() => {});
}
