import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { percentOf, type Tally } from '../../domain/statistics/tally';
import { useTextScale } from '../../hooks/useScreenSize';
import { useWords } from '../../hooks/useWords';
import { Column } from '../ui/Layout';
import { Ring } from '../ui/Ring';
import { Txt } from '../ui/Txt';

export function DrillSummary({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const missed = tally.total - tally.right;
  return (
    <Column gap='m' testID='drill-summary' style={styles.summary}>
      <Ring percent={percentOf(tally) ?? 0} size={128 * useTextScale()}>
        <Txt as='hero'>{words.percent(tally)}</Txt>
      </Ring>
      <Txt as='title' isCentred>
        {t('drill.score', tally)}
      </Txt>
      <Txt tone='plain' isCentred>
        {missed === 0 ? t('drill.noneMissed') : t('drill.missed', { count: missed })}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
