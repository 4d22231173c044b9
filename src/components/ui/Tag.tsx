import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import type { Icon } from '../../theme/icons';
import { corner, space, tones, type Tone } from '../../theme/tokens';
import { Row } from './Layout';
import { Txt } from './Txt';

type Props = ViewProps & { label: string; tone?: Tone; icon?: Icon };

export function Tag({ label, tone = 'plain', icon: Glyph, style, ...rest }: Props): ReactElement {
  return (
    <Row gap='xs' style={[styles.tag, { backgroundColor: tones[tone].tint }, style]} {...rest}>
      {Glyph && <Glyph size={14} color={tones[tone].ink} strokeWidth={2.5} />}
      <Txt as='tag' tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.s, paddingVertical: space.xs, borderRadius: corner.s },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
