import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, lift, measure, palette, space, tones } from '../../theme/tokens';

type Props = ViewProps & { look?: 'white' | 'pale' | 'solid' };

export function Panel({ look = 'white', style, ...rest }: Props): ReactElement {
  return <View style={[panelStyles.panel, panelStyles[look], style]} {...rest} />;
}

/** For cards that are tapped as a whole. */
export const panelStyles = StyleSheet.create({
  panel: {
    padding: space.m,
    gap: space.m,
    borderRadius: corner.m,
    borderWidth: measure.line,
    borderColor: palette.hairline,
  },
  white: { backgroundColor: palette.page, ...lift },
  pale: { backgroundColor: palette.surface },
  solid: { backgroundColor: tones.action.solid, borderColor: tones.action.solid },
  chosen: { backgroundColor: tones.action.tint, borderColor: tones.action.solid },
});
