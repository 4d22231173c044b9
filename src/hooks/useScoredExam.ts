import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { LicenceClass } from '../domain/bank';
import { isScored, scoredExams, type ScoredExam } from '../domain/history';
import type { StackNavigation } from '../navigation/routes';
import { useExam } from '../store/exam';
import { useHistory } from './useStudyData';

/** The exam that just ended is there at once, and an older one when the history is. An unknown id leads Home. */
export function useScoredExam(examId: string | undefined): ScoredExam | undefined {
  const navigation = useNavigation<StackNavigation>();
  const events = useHistory();
  const ended = useExam((state) => state.ended);
  const justEnded = ended && ended.id === examId && isScored(ended) ? ended : undefined;
  const exam = events ? scoredExams(events).find(({ id }) => id === examId) : justEnded;
  const isUnknown = events !== null && !exam;
  useEffect(() => {
    if (isUnknown) navigation.popToTop();
  }, [isUnknown, navigation]);
  return exam;
}

export function useExamsOfClass(licenceClass: LicenceClass): ScoredExam[] {
  return scoredExams(useHistory() ?? []).filter((exam) => exam.licenceClass === licenceClass);
}
