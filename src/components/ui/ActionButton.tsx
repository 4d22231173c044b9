import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../theme/icons';
import { corner, measure, palette, space, tones } from '../../theme/tokens';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type Props = TapProps & { label: string; look?: 'solid' | 'outline' | 'danger'; icon?: Icon; fills?: boolean };

export function ActionButton({ label, look = 'solid', icon: Glyph, fills, style, ...rest }: Props): ReactElement {
  const isOutline = look === 'outline';
  return (
    <Tap
      style={[styles.button, styles[look], fills && styles.fills, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {Glyph && <Glyph size={18} color={isOutline ? palette.ink : palette.onSolid} />}
      <Txt as='strong' tone={isOutline ? undefined : 'onSolid'} isCentred style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: measure.bar,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.m,
  },
  solid: { backgroundColor: tones.action.solid },
  danger: { backgroundColor: tones.wrong.solid },
  outline: { backgroundColor: palette.page, borderWidth: measure.outline, borderColor: palette.outline },
  fills: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
