import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Question } from '../../domain/bank';
import { space } from '../../theme/tokens';
import { QuestionSummary } from '../question/QuestionRow';
import { Tap } from '../ui/Tap';

/** A row that opens a question with its answer and its history. */
export function QuestionLink({ question, children }: { question: Question; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <Tap
      testID={`link-${question.id}`}
      style={styles.row}
      onPress={() => navigation.navigate('Question', { questionId: question.id })}
    >
      <QuestionSummary question={question}>{children}</QuestionSummary>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.s + space.xs },
});
