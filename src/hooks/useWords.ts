import { useMemo } from 'react';
import { i18n } from '../i18n';
import { Words } from '../i18n/words';
import { useToday } from '../store/today';
import { useLanguage } from './useLanguage';

export function useWords(): Words {
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => new Words(i18n.getFixedT(language), language, today), [language, today]);
}
