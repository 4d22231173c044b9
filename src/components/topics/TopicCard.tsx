import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { percentOf } from '../../domain/statistics/tally';
import type { TopicFigures } from '../../domain/statistics/topics';
import { useTextScale } from '../../hooks/useScreenSize';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/tokens';
import { ChosenMarker } from '../ui/ChoiceCard';
import { Row, Stretch } from '../ui/Layout';
import { panelStyles } from '../ui/Panel';
import { Ring } from '../ui/Ring';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

type Props = { topic: TopicFigures; isChosen: boolean; onToggle: (topicId: string) => void };

export const TopicCard = memo(function TopicCard({ topic, isChosen, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { topicId, tally, questionIds } = topic;
  const facts = [t('general.questions', { count: questionIds.length })];
  if (tally.total > 0) facts.push(t('topics.answered', { counts: words.counts(tally) }));
  return (
    <Tap
      testID={`topic-${topicId}`}
      role='checkbox'
      aria-checked={isChosen}
      onPress={() => onToggle(topicId)}
      style={[panelStyles.panel, isChosen ? panelStyles.chosen : panelStyles.white, styles.card]}
    >
      <Row gap='m' fills wraps>
        <Ring percent={percentOf(tally) ?? 0} size={52 * useTextScale()}>
          <Txt as='tag'>{words.percent(tally)}</Txt>
        </Ring>
        <Stretch>
          <Txt as='strong'>{words.topic(topicId)}</Txt>
          <Txt as='caption'>{facts.join(' · ')}</Txt>
        </Stretch>
      </Row>
      <ChosenMarker isChosen={isChosen} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s + space.xs },
});
