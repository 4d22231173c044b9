import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDINGS, type Standing } from '../../domain/progress';
import type { Coverage } from '../../domain/statistics/coverage';
import { useWords } from '../../hooks/useWords';
import { tones } from '../../theme/tokens';
import { swatch } from '../charts/marks';
import { StackedBar } from '../charts/StackedBar';
import { Column, Row, Stretch } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import { PractisePill } from './PractisePill';
import { SubjectCard } from './SubjectCard';

const COLOURS: Record<Standing, string> = {
  mastered: tones.right.solid,
  learning: tones.action.soft,
  wrong: tones.wrong.solid,
  unseen: tones.plain.soft,
};

export function CoverageCard({ coverage }: { coverage: Coverage }): ReactElement {
  const { t } = useTranslation();
  const { wrong } = coverage.groups;
  return (
    <SubjectCard subject='coverage'>
      <CoverageBar coverage={coverage} testID='stat-coverage' />
      {wrong.length > 0 && (
        <Row wraps>
          <Stretch>
            <Txt as='tag'>{t('coverage.wrongCount', { count: wrong.length })}</Txt>
          </Stretch>
          <PractisePill name={t('coverage.wrong')} questionIds={wrong} testID='practise-wrong' />
        </Row>
      )}
    </SubjectCard>
  );
}

export function CoverageBar({
  coverage: { seen, groups },
  testID,
}: {
  coverage: Coverage;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const nameOf = (standing: Standing): string => t(`coverage.${standing}`);
  return (
    <Column>
      <Txt as='title' testID={testID}>
        {t('coverage.seenCount', seen)}
      </Txt>
      <StackedBar
        testID={`${testID}-bar`}
        summary={t('coverage.seenCount', seen)}
        describe={(index) =>
          `${nameOf(STANDINGS[index])}, ${words.accuracy({ right: groups[STANDINGS[index]].length, total: seen.total })}`
        }
        parts={STANDINGS.map((standing) => ({ value: groups[standing].length, colour: COLOURS[standing] }))}
        legend={STANDINGS.map((standing) => ({
          mark: swatch(COLOURS[standing]),
          label: `${nameOf(standing)} ${groups[standing].length}`,
        }))}
      />
    </Column>
  );
}
