import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/bank';
import { corner, space, tones } from '../../theme/tokens';
import { Column } from '../ui/Layout';
import { Txt } from '../ui/Txt';

export function Explanation({ question: { explanation, source } }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  if (!explanation && !source) return null;
  return (
    <Column gap='xs' testID='explanation' style={styles.box}>
      <Txt as='label' tone='action'>
        {t('question.explanation')}
      </Txt>
      {explanation ? <Txt>{explanation}</Txt> : null}
      {source ? <Txt as='caption'>{t('question.source', { source })}</Txt> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.m, borderRadius: corner.m, backgroundColor: tones.action.tint },
});
