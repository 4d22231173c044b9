import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { measure, space } from '../../theme/tokens';
import { ListRow } from './ListRow';
import { panelStyles } from './Panel';

/** A row that is a card of its own. */
export function CardRow({ style, ...row }: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <ListRow tileSize={measure.touch} style={[panelStyles.panel, panelStyles.white, styles.card, style]} {...row} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.s + space.xs, gap: space.s + space.xs },
});
