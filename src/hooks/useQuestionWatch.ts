import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { questionWatch } from '../store/attempts';
import { useOnAppState } from './useOnAppState';

/** Counts time towards the current question while this screen is on top and in the foreground. */
export function useQuestionWatch(): void {
  const isFocused = useIsFocused();
  useOnAppState((isActive) => questionWatch.setRunning(isActive && isFocused));
  useEffect(() => {
    questionWatch.setRunning(isFocused);
    return () => questionWatch.setRunning(false);
  }, [isFocused]);
}
