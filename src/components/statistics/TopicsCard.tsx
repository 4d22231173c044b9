import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodFigures } from '../../domain/statistics';
import { byWeakness, FEWEST_ANSWERS_TO_RANK, isRankable, type TopicFigures } from '../../domain/statistics/topics';
import { useWords } from '../../hooks/useWords';
import { TallyBar } from '../charts/TallyBar';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Rows } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Txt } from '../ui/Txt';
import { PractisePill } from './PractisePill';
import { PremiumLock } from './PremiumLock';
import { SubjectCard } from './SubjectCard';

export function TopicsCard({ figures: { topics, period } }: { figures: PeriodFigures }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const costliest = topics.filter(isRankable).slice(0, 3);
  const ranked = byWeakness(topics);
  const unranked = topics.filter((topic) => !isRankable(topic));
  const barsOf = (some: TopicFigures[]): ReactElement[] =>
    some.map(({ topicId, tally }) => <TallyBar key={topicId} label={words.topic(topicId)} tally={tally} />);
  return (
    <SubjectCard subject='topics' period={period}>
      {costliest.length > 0 && (
        <Rows>
          {costliest.map((topic) => (
            <ListRow
              key={topic.topicId}
              testID='weak-topic'
              title={words.topic(topic.topicId)}
              caption={words.stake(topic)}
            >
              <PractisePill
                name={words.topic(topic.topicId)}
                questionIds={topic.questionIds}
                testID={`practise-${topic.topicId}`}
              />
            </ListRow>
          ))}
        </Rows>
      )}
      {costliest.length < 3 && <Txt as='caption'>{t('topics.unranked', { fewest: FEWEST_ANSWERS_TO_RANK })}</Txt>}
      <PremiumLock title={t('topics.chart')}>
        <Section title={t('topics.chart')}>
          <Column gap='m' testID='chart-topics'>
            {barsOf(ranked)}
            {unranked.length > 0 && <Txt as='label'>{t('topics.tooFew')}</Txt>}
            {barsOf(unranked)}
          </Column>
        </Section>
      </PremiumLock>
    </SubjectCard>
  );
}
