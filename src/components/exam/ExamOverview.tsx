import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { poolOf } from '../../data/bank';
import { isAnswered } from '../../domain/exam';
import { useTextScale } from '../../hooks/useScreenSize';
import { useExam } from '../../store/exam';
import { FlagIcon } from '../../theme/icons';
import { corner, measure, palette, space, tones } from '../../theme/tokens';
import { FigureTiles } from '../ui/FigureTiles';
import { Row } from '../ui/Layout';
import { Scroller } from '../ui/Page';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

/** Every question's number: solid once answered, and with a flag where flagged. */
export function ExamOverview({ onPick }: { onPick: (position: number) => void }): ReactElement {
  const { t } = useTranslation();
  const answered = useExam(
    useShallow(({ exam }) => exam?.items.map((item) => isAnswered(item, poolOf(exam.licenceClass))) ?? []),
  );
  const flagged = useExam(useShallow(({ exam }) => exam?.items.map((item) => item.flagged) ?? []));
  const side = 52 * Math.max(1, useTextScale() * 0.6);
  const countOf = (flags: boolean[], wanted: boolean): string => String(flags.filter((flag) => flag === wanted).length);
  return (
    <Scroller>
      <FigureTiles
        figures={[
          { label: t('exam.answered'), value: countOf(answered, true), tone: 'action' },
          { label: t('exam.unanswered'), value: countOf(answered, false) },
          { label: t('exam.flagged'), value: countOf(flagged, true), tone: 'exam' },
        ]}
      />
      <Row wraps>
        {answered.map((isDone, position) => (
          <Tap
            key={position}
            testID={`jump-${position + 1}`}
            aria-label={[
              t('question.number', { number: position + 1 }),
              t(isDone ? 'exam.answered' : 'exam.unanswered'),
              ...(flagged[position] ? [t('exam.flagged')] : []),
            ].join(', ')}
            onPress={() => onPick(position)}
            style={[styles.cell, { width: side, height: side }, isDone && styles.done]}
          >
            <Txt as='strong' tone={isDone ? 'onSolid' : undefined}>
              {position + 1}
            </Txt>
            {flagged[position] && (
              <View style={styles.flag}>
                <FlagIcon size={12} color={tones.exam.solid} fill={tones.exam.solid} />
              </View>
            )}
          </Tap>
        ))}
      </Row>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: corner.s, borderWidth: measure.outline, borderColor: palette.outline },
  done: { backgroundColor: tones.action.solid, borderColor: tones.action.solid },
  flag: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: tones.exam.tint,
  },
});
