import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { measure, space, tones } from '../../theme/tokens';
import { Tag } from './Tag';
import { Tap, type TapProps } from './Tap';

export function PillButton({ label, ...rest }: TapProps & { label: string }): ReactElement {
  return (
    <Tap style={styles.target} {...rest}>
      <Tag label={label} tone='action' style={styles.pill} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.s + space.xs,
    borderWidth: measure.line,
    borderColor: tones.action.solid,
  },
});
