import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useQuestions } from '../../hooks/useQuestions';
import { chooseInExam, toggleFlag, useExam } from '../../store/exam';
import { FlagIcon } from '../../theme/icons';
import { QuestionView } from '../question/QuestionView';
import { IconButton } from '../ui/IconButton';
import { Scroller } from '../ui/Page';
import { Waiting } from '../ui/Waiting';

export function ExamQuestion({ position }: { position: number }): ReactElement {
  const { t } = useTranslation();
  const {
    questionId = '',
    selected = [],
    flagged,
  } = useExam(
    useShallow(({ exam }) => {
      const item = exam?.items[position];
      return { questionId: item?.questionId, selected: item?.selected, flagged: item?.flagged };
    }),
  );
  const question = useQuestions()?.get(questionId);
  const choose = useCallback((option: number) => chooseInExam(questionId, option), [questionId]);
  if (!question) return <Waiting />;
  return (
    <Scroller key={questionId} isWide isFlush>
      <QuestionView
        question={question}
        selected={selected}
        isRevealed={false}
        onChoose={choose}
        tools={
          <IconButton
            icon={FlagIcon}
            tone='exam'
            label={t('exam.flag')}
            testID='flag'
            isOn={flagged}
            onPress={() => toggleFlag(questionId)}
          />
        }
      />
    </Scroller>
  );
}
