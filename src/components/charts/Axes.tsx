import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useScreenSize';
import { space } from '../../theme/tokens';
import { Row } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import { INSET, pointY, type Size, type Tick } from './scale';

const TICK_LINE = 14;
const TICK_CHARACTER = 8;

export function useGutterWidth(ticks: Tick[]): number {
  return Math.max(0, ...ticks.map((tick) => Math.max(2, tick.label.length))) * TICK_CHARACTER * useTextScale();
}

export function SideAxis({ ticks, size }: { ticks: Tick[]; size: Size }): ReactElement {
  const halfLine = (TICK_LINE * useTextScale()) / 2;
  return (
    <View aria-hidden style={{ width: useGutterWidth(ticks), height: size.height }}>
      {ticks.map(({ at, label }) => (
        <Txt key={at} as='tick' style={[styles.tick, { top: pointY(size, at) - halfLine }]}>
          {label}
        </Txt>
      ))}
    </View>
  );
}

/** Names the two ends, or the middle where they are the same. Laid out as a row, the labels cannot overlap. */
export function FootAxis({ ends, indent }: { ends: [string, string]; indent: number }): ReactElement {
  const labels = [...new Set(ends)];
  return (
    <Row aria-hidden wraps style={[styles.foot, { marginLeft: indent }, labels.length === 1 && styles.alone]}>
      {labels.map((label, index) => (
        <Txt key={label} as='tick' style={index > 0 && styles.last}>
          {label}
        </Txt>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: 0 },
  foot: { paddingHorizontal: INSET, rowGap: space.none },
  last: { marginLeft: 'auto' },
  alone: { justifyContent: 'center' },
});
