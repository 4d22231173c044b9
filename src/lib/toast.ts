import Toast from 'react-native-toast-message';

export function showToast(message: string): void {
  Toast.show({ type: 'notice', text1: message });
}
