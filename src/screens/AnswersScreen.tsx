import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryPending } from '../components/app/HistoryPending';
import { MarkBadge } from '../components/question/MarkBadge';
import { QuestionBrowser } from '../components/question/QuestionBrowser';
import { QuestionRow } from '../components/question/QuestionRow';
import { Page } from '../components/ui/Page';
import { poolOf } from '../data/bank';
import { isBlank, verdictOf } from '../domain/history';
import { examMarksOf } from '../domain/statistics/exams';
import { useScoredExam } from '../hooks/useScoredExam';
import type { ScreenProps } from '../navigation/routes';

export function AnswersScreen({ route }: ScreenProps<'Answers'>): ReactElement {
  const { t } = useTranslation();
  const exam = useScoredExam(route.params?.examId);
  return (
    <Page title={t('result.answers')}>
      {exam ? (
        <QuestionBrowser
          entries={examMarksOf(exam, poolOf(exam.licenceClass)).shown}
          rowOf={(item, row) => {
            const verdict = verdictOf(item.isCorrect, isBlank(item));
            const facts = [t('question.number', { number: exam.items.indexOf(item) + 1 }), t(`question.${verdict}`)];
            if (item.flagged) facts.push(t('result.flagged'));
            return <QuestionRow {...row} caption={facts.join(' · ')} before={<MarkBadge verdict={verdict} />} />;
          }}
        />
      ) : (
        <HistoryPending />
      )}
    </Page>
  );
}
