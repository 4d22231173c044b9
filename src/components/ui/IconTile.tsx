import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { corner, tones, type Tone } from '../../theme/tokens';

type Props = { icon: Icon; tone?: Tone; size?: number };

export function IconTile({ icon: Glyph, tone = 'action', size = 36 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Glyph size={size / 2} color={tones[tone].solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: corner.s, alignItems: 'center', justifyContent: 'center' },
});
