import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { chooseInExam, toggleFlag, useExam } from '../../store/exam';
import { FlagIcon } from '../../theme/icons';
import { AskedQuestion } from '../question/AskedQuestion';
import { IconButton } from '../ui/IconButton';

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
  const choose = useCallback((option: number) => chooseInExam(questionId, option), [questionId]);
  return (
    <AskedQuestion
      questionId={questionId}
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
  );
}
