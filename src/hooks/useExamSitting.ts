import { useEffect, useState } from 'react';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { StackNavigation } from '../navigation/routes';
import { dismissConfirmation } from '../store/confirmation';
import { tickExam, useExam } from '../store/exam';
import { askToAbandonExam } from './examPrompts';
import { useQuestionWatch } from './useQuestionWatch';

/** Runs the open exam's clocks, guards every way out of it, and moves on when it ends. False once it has. */
export function useExamSitting(): boolean {
  const navigation = useNavigation<StackNavigation>();
  const [examId] = useState(() => useExam.getState().exam?.id);
  const isOpen = useExam(({ exam }) => exam !== null && exam.id === examId);
  const isOnTop = useIsFocused();
  useQuestionWatch();
  usePreventRemove(isOpen, askToAbandonExam);

  useEffect(() => {
    if (isOpen) {
      const ticker = setInterval(tickExam, 1000);
      return () => clearInterval(ticker);
    }
    // A report that is being written over the exam is finished first.
    if (!isOnTop) return;
    dismissConfirmation();
    const { ended } = useExam.getState();
    navigation.popToTop();
    if (ended?.id === examId && ended?.status === 'SUBMITTED') navigation.navigate('Result', { examId: ended.id });
  }, [isOpen, isOnTop, examId, navigation]);

  return isOpen;
}
