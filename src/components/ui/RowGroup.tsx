import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { measure, palette, space } from '../../theme/tokens';
import { Panel } from './Panel';
import { Section } from './Section';

/** Rows with hairlines between them. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** Rows in a card, under a label. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const card = (
    <Panel style={styles.card}>
      <Rows>{children}</Rows>
    </Panel>
  );
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  divided: { borderTopWidth: measure.line, borderTopColor: palette.hairline },
});
