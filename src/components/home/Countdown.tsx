import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { daysToExam } from '../../domain/countdown';
import { useWords } from '../../hooks/useWords';
import { useSetting } from '../../store/settings';
import { useToday } from '../../store/today';
import { DateIcon, OnwardIcon } from '../../theme/icons';
import { measure, palette, space } from '../../theme/tokens';
import { Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

export function Countdown(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const examDate = useSetting('examDate');
  const daysLeft = daysToExam(examDate, useToday());

  function headline(): string {
    if (daysLeft === null) return t('home.setExamDate');
    if (daysLeft < 0) return t('home.examDatePassed');
    return daysLeft === 0 ? 'D-Day' : `D-${daysLeft}`;
  }

  return (
    <Tap onPress={() => navigation.navigate('ExamDate')} style={styles.countdown}>
      <DateIcon size={18} color={palette.onSolid} />
      <Row fills wraps isSpread>
        <Txt as='heading' tone='onSolid' testID='home-dday'>
          {headline()}
        </Txt>
        {examDate !== null && daysLeft !== null && daysLeft >= 0 && (
          <Txt as='caption' tone='onSolid'>
            {t('home.examOn', { day: words.day(examDate) })}
          </Txt>
        )}
      </Row>
      <OnwardIcon size={18} color={palette.onSolid} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    borderTopWidth: measure.line,
    borderTopColor: palette.onSolidTrack,
  },
});
