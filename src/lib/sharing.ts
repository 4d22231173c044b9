import { Share } from 'react-native';
import { setStringAsync } from 'expo-clipboard';

/** Opens the system's share sheet. Where there is none, as in most desktop browsers, it copies the text. */
export async function shareText(message: string): Promise<'offered' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'offered';
    return (await setStringAsync(message).catch(() => false)) ? 'copied' : 'failed';
  }
}
