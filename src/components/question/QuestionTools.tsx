import { memo, type ReactElement, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/bank';
import { useWords } from '../../hooks/useWords';
import { ReportIcon } from '../../theme/icons';
import { IconButton } from '../ui/IconButton';
import { Row, Stretch } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import { StarButton } from './StarButton';

/** The line above a question: its topic, then any tools of the mode, the star and the report button. */
export const QuestionTools = memo(function QuestionTools({
  question,
  children,
}: {
  question: Question;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  return (
    <Row gap='none' wraps>
      <Stretch>
        <Txt as='tag' tone='plain'>
          {words.topic(question.topicId)}
        </Txt>
      </Stretch>
      <Row gap='none'>
        {children}
        <StarButton questionId={question.id} />
        <IconButton
          icon={ReportIcon}
          label={t('report.title')}
          testID='report'
          onPress={() => navigation.navigate('Report', { questionId: question.id })}
        />
      </Row>
    </Row>
  );
});
