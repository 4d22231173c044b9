import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../domain/statistics/period';
import { useIsTablet } from '../../hooks/useScreenSize';
import { useDetailOpener } from '../../hooks/useStatistics';
import { useStatisticsView, type Subject } from '../../store/statisticsView';
import { OnwardIcon } from '../../theme/icons';
import { palette, space, tones } from '../../theme/tokens';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

type Props = {
  subject: Subject;
  /** Given by the cards that follow the period control. */
  period?: Period;
  children: ReactNode;
};

/** A card of the Statistics tab. Its heading opens its detail. */
export function SubjectCard({ subject, period, children }: Props): ReactElement {
  const { t } = useTranslation();
  const openDetail = useDetailOpener();
  const isTablet = useIsTablet();
  const isShown = useStatisticsView((view) => isTablet && view.detail.subject === subject);
  return (
    <Panel testID={`card-${subject}`} style={[styles.card, isShown && styles.shown]}>
      <Tap testID={`open-${subject}`} onPress={() => openDetail({ subject })} style={styles.heading}>
        <Row fills wraps isSpread style={styles.words}>
          <Txt as='heading'>{t(`${subject}.title`)}</Txt>
          <Txt as='caption'>{period === undefined ? t('statistics.details') : t(`statistics.span.${period}`)}</Txt>
        </Row>
        <OnwardIcon size={18} color={palette.muted} />
      </Tap>
      <Column gap='m'>{children}</Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
  shown: { borderColor: tones.action.solid },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { rowGap: space.none },
});
