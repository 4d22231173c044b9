import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { trendOf } from '../../domain/statistics/accuracy';
import { coverageOf } from '../../domain/statistics/coverage';
import { inPeriod } from '../../domain/statistics/period';
import { isRankable, type RankedTopic } from '../../domain/statistics/topics';
import { useDrillStarter } from '../../hooks/useDrillStarter';
import { useDetailOpener, type Statistics } from '../../hooks/useStatistics';
import { useWords } from '../../hooks/useWords';
import { NO_DATA } from '../../i18n/words';
import { ActionButton } from '../ui/ActionButton';
import { FigureTiles } from '../ui/FigureTiles';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Txt } from '../ui/Txt';
import { CoverageBar } from './CoverageCard';
import { MostMissed } from './MostMissed';
import { PremiumLock } from './PremiumLock';
import { TrendChart } from './TrendChart';

export function TopicsDetail({ figures: { topics } }: Statistics): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const openDetail = useDetailOpener();
  return (
    <>
      <Txt tone='plain'>{t('topics.stakeMeaning')}</Txt>
      <RowGroup>
        {topics.map((topic) => (
          <ListRow
            key={topic.topicId}
            testID={`open-topic-${topic.topicId}`}
            title={words.topic(topic.topicId)}
            caption={isRankable(topic) ? words.stake(topic) : words.topicAccuracy(topic)}
            onPress={() => openDetail({ subject: 'topics', topicId: topic.topicId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function TopicDetail({
  overview,
  figures: { answers, period },
  topic,
}: Statistics & { topic: RankedTopic }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { practiseTopics } = useDrillStarter();
  const { ledger, progress, today } = overview;
  const isOwn = ({ card }: (typeof answers)[number]): boolean => card.topicId === topic.topicId;
  return (
    <>
      <FigureTiles
        figures={[
          words.tallyFigure(t('accuracy.title'), topic.tally),
          isRankable(topic)
            ? { label: t('topics.stakeTitle'), value: topic.stake.toFixed(1) }
            : { label: t('topics.stakeTitle'), value: NO_DATA, note: t('topics.tooFew') },
        ]}
      />
      <ActionButton
        label={t('topics.practiseThis')}
        testID='practise-topic'
        onPress={() => practiseTopics([topic.topicId])}
      />
      <Section title={t('coverage.title')}>
        <Panel>
          <CoverageBar coverage={coverageOf(topic.questionIds, progress)} testID='topic-coverage' />
        </Panel>
      </Section>
      <PremiumLock title={t('topics.trend')}>
        <TrendChart trend={trendOf(answers.filter(isOwn), period, today)} />
      </PremiumLock>
      <MostMissed marks={inPeriod(ledger.marks, period, today).filter(isOwn)} limit={5} />
    </>
  );
}
