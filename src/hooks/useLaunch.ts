import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useFonts } from 'expo-font';
import { showLanguage } from '../i18n';
import { onOtherTabWrite } from '../lib/otherTabs';
import { settleExams } from '../store/exam';
import { catchUp, readStored } from '../store/lifecycle';
import { useSetting } from '../store/settings';
import { FONT_FILES } from '../theme/typography';
import { useOnAppState } from './useOnAppState';

/** True once the stored data has been read. It then keeps the app in step with the clock and with other tabs. */
export function useLaunch(): boolean {
  const [isRead, setRead] = useState(false);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  useEffect(() => {
    void catchUp().then(() => setRead(true));
    return onOtherTabWrite(readStored);
  }, []);
  const language = useSetting('language');
  useLayoutEffect(() => showLanguage(language), [language]);
  useOnAppState((isActive) => (isActive ? catchUp() : settleExams()));
  // A browser swaps a font in when it arrives; a phone must have it first.
  return isRead && (Platform.OS === 'web' || hasFonts || fontError !== null);
}
