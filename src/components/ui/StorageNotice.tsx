import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStorageProblem } from '../../hooks/useStorageProblem';
import { space } from '../../theme/tokens';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useStorageProblem();
  const isFocused = useIsFocused();
  if (!problem || !isFocused) return null;
  const isDamage = problem.kind === 'damage';
  return (
    <Notice
      role='alert'
      testID='storage-notice'
      tone={isDamage ? 'time' : 'wrong'}
      message={t(`storage.${problem.kind}`)}
      action={{ label: t(isDamage ? 'general.ok' : 'general.tryAgain'), onPress: problem.respond }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.m, marginBottom: space.none },
});
