import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Txt } from './Txt';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Txt as='tag' tone='wrong' role='alert' style={styles.error}>
      {message}
    </Txt>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: space.s },
});
