import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trend } from '../../domain/statistics/accuracy';
import { percentOf } from '../../domain/statistics/tally';
import { useWords } from '../../hooks/useWords';
import { LineChart } from '../charts/LineChart';
import { MARKS } from '../charts/marks';
import { between } from '../charts/scale';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

export function TrendChart({ trend: { firstDay, lastDay, stepDays, points } }: { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const title = t(stepDays === 1 ? 'accuracy.byDay' : 'accuracy.byWeek');

  function describe(index: number): string {
    const { day, tally } = points[index];
    const when = stepDays === 1 ? words.day(day) : t('accuracy.weekTo', { day: words.day(day) });
    return `${when}, ${words.accuracy(tally)}`;
  }

  return (
    <Section title={title}>
      <Panel>
        <LineChart
          testID='chart-trend'
          summary={
            points.length === 0
              ? t('statistics.noAnswers')
              : t('accuracy.trendSummary', { title, latest: describe(points.length - 1) })
          }
          describe={describe}
          ends={[words.shortDay(firstDay), words.shortDay(lastDay)]}
          points={points.map(({ day, tally }, index) => ({
            x: between(day, firstDay, lastDay),
            value: percentOf(tally) ?? 0,
            mark: MARKS.value,
            line: points[index - 1]?.day === day - stepDays ? 'joins' : 'starts',
          }))}
        />
      </Panel>
    </Section>
  );
}
