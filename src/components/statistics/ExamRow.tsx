import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScoredExam } from '../../domain/history';
import { blanksIn } from '../../domain/statistics/exams';
import { useWords } from '../../hooks/useWords';
import { clockText } from '../../i18n/words';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

/** A past exam, which opens its Result. Its caption gives its size, time and blanks unless it is given another. */
export function ExamRow({ exam, caption }: { exam: ScoredExam; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const blanks = blanksIn(exam);
  const facts = [
    ...(exam.mode === 'FAV_MOCK' ? [t('modes.FAV_MOCK')] : []),
    t('general.questions', { count: exam.items.length }),
    clockText(exam.elapsedSec),
    ...(blanks > 0 ? [t('result.blanks', { count: blanks })] : []),
  ];
  return (
    <ListRow
      title={words.day(exam.day)}
      caption={caption ?? facts.join(' · ')}
      testID='exam-row'
      onPress={() => navigation.navigate('Result', { examId: exam.id })}
    >
      <Tag label={`${exam.score} · ${words.verdict(exam)}`} tone={exam.passed ? 'right' : 'wrong'} />
    </ListRow>
  );
}
