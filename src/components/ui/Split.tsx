import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { measure, palette } from '../../theme/tokens';

/** A list with its detail beside it. The list stays mounted as the detail comes and goes, so a resize loses nothing. */
export function Split({ children, detail }: { children: ReactNode; detail: ReactNode }): ReactElement {
  return (
    <View style={styles.split}>
      <View style={styles.list}>{children}</View>
      {detail ? (
        <View testID='detail-pane' style={styles.detail}>
          {detail}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 5 },
  detail: { flex: 6, borderLeftWidth: measure.line, borderLeftColor: palette.hairline },
});
