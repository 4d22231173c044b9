import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../theme/icons';
import { palette, tones, type Tone } from '../../theme/tokens';
import { Tap, type TapProps } from './Tap';

type Props = TapProps & {
  icon: Icon;
  label: string;
  tone?: Tone;
  /** Makes it a toggle, whose icon is filled when on. */
  isOn?: boolean;
};

export function IconButton({ icon: Glyph, label, tone = 'plain', isOn, style, ...rest }: Props): ReactElement {
  const { solid } = tones[isOn === false ? 'plain' : tone];
  const glyph = useMemo(
    () => <Glyph size={22} color={solid} fill={isOn ? solid : palette.clear} />,
    [Glyph, solid, isOn],
  );
  return (
    <Tap
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={label}
      style={[styles.button, style]}
      {...rest}
    >
      {glyph}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
