import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space } from '../../theme/tokens';
import { Row } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import type { MarkStyle } from './marks';

export type LegendEntry = { mark: MarkStyle; label: string };

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <Row wraps style={styles.legend}>
      {entries.map(({ mark, label }) => (
        <Row key={label} gap='xs' style={styles.entry}>
          <Svg width={14} height={14} aria-hidden>
            <Path
              d={mark.shape(7, 7, 4)}
              fill={mark.fill}
              stroke={mark.stroke}
              strokeWidth={2}
              strokeLinejoin='round'
            />
          </Svg>
          <Txt as='caption' style={styles.label}>
            {label}
          </Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.m, rowGap: space.xs },
  entry: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});
