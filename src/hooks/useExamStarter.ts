import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../navigation/routes';
import { prepareExam, startExam, type ExamSetup } from '../store/newExam';
import { askToAbandonExam } from './examPrompts';

export function useExamStarter(): { start: (setup: ExamSetup) => Promise<void>; resume: () => void } {
  const navigation = useNavigation<StackNavigation>();
  useEffect(() => void prepareExam(), []);

  function resume(): void {
    if (navigation.isFocused()) navigation.replace('Exam');
  }

  async function start(setup: ExamSetup): Promise<void> {
    if (navigation.isFocused() && (await askToAbandonExam()) && (await startExam(setup))) resume();
  }

  return { start, resume };
}
