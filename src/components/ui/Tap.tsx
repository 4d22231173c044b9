import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { measure } from '../../theme/tokens';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable role='button' style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: measure.touch, minWidth: measure.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
