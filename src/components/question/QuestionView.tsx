import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/bank';
import { useIsTablet } from '../../hooks/useScreenSize';
import { space } from '../../theme/tokens';
import { MOTION } from '../motion/motionPart';
import type { SlideInProps } from '../motion/SlideIn';
import { Column } from '../ui/Layout';
import { Choice } from './Choice';
import { Explanation } from './Explanation';
import { QuestionTools } from './QuestionTools';
import { Stem } from './Stem';

type Props = {
  question: Question;
  selected: readonly number[];
  isRevealed: boolean;
  /** Given while the question is being asked, which is when it has the whole screen. */
  onChoose?: (option: number) => void;
  tools?: ReactNode;
  /** Told how far down the options start, whenever they or the explanation under them change size. */
  onOptionsLayout?: (top: number) => void;
};

function Still({ children }: SlideInProps): ReactNode {
  return children;
}

/** The one view of a question, for every mode and every list. */
export function QuestionView({
  question,
  selected,
  isRevealed,
  onChoose,
  tools,
  onOptionsLayout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = useIsTablet() && onChoose !== undefined;
  // Chosen once, since a change would remount the options under the user's finger.
  const [Entrance] = useState(() => (onChoose && MOTION.peek()?.SlideIn) ?? Still);
  const isPair = question.correct.length > 1;
  return (
    <View testID={`question-${question.id}`}>
      <QuestionTools question={question}>{tools}</QuestionTools>
      <View style={[styles.halves, isSideBySide && styles.sideBySide]}>
        <Stem question={question} isHalf={isSideBySide} />
        <Column
          gap='m'
          fills={isSideBySide}
          onLayout={onOptionsLayout && (({ nativeEvent }) => onOptionsLayout(nativeEvent.layout.y))}
        >
          <Entrance subject={question.id}>
            <Column role={isPair ? 'group' : 'radiogroup'} aria-label={t('question.options')}>
              {question.options.map((text, index) => (
                <Choice
                  key={index}
                  index={index}
                  text={text}
                  isPair={isPair}
                  isChosen={selected.includes(index)}
                  isKey={isRevealed ? question.correct.includes(index) : undefined}
                  onChoose={onChoose}
                />
              ))}
            </Column>
          </Entrance>
          {isRevealed && <Explanation question={question} />}
        </Column>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { gap: space.m },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
});
