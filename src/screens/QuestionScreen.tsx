import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkBadge } from '../components/question/MarkBadge';
import { QuestionView } from '../components/question/QuestionView';
import { EmptyState } from '../components/ui/EmptyState';
import { ListRow } from '../components/ui/ListRow';
import { Page, Scroller } from '../components/ui/Page';
import { Paged } from '../components/ui/Paged';
import { RowGroup } from '../components/ui/RowGroup';
import { Waiting } from '../components/ui/Waiting';
import { verdictOf } from '../domain/history';
import { useQuestions } from '../hooks/useQuestions';
import { useLedger } from '../hooks/useStatistics';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/routes';
import { WarningIcon } from '../theme/icons';

/** One question with its answer, and every time that it was asked. */
export function QuestionScreen({ route: { params } }: ScreenProps<'Question'>): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const questions = useQuestions();
  const question = questions?.get(params?.questionId ?? '');
  const marks = useLedger()?.marks.filter((mark) => mark.card.id === question?.id) ?? [];
  return (
    <Page title={t('question.title')}>
      <Scroller isFlush>
        {!questions && <Waiting />}
        {questions && !question && <EmptyState icon={WarningIcon} tone='time' title={t('question.gone')} />}
        {question && <QuestionView question={question} selected={[]} isRevealed />}
        {marks.length > 0 && (
          <RowGroup title={t('question.history')}>
            <Paged
              items={[...marks.entries()].reverse()}
              firstCount={10}
              rowOf={([index, { day, mode, isCorrect, isBlank }]) => (
                <ListRow
                  key={index}
                  title={words.day(day)}
                  caption={t(`modes.${mode}`)}
                  value={t(`question.${verdictOf(isCorrect, isBlank)}`)}
                >
                  <MarkBadge verdict={verdictOf(isCorrect, isBlank)} size={22} />
                </ListRow>
              )}
            />
          </RowGroup>
        )}
      </Scroller>
    </Page>
  );
}
