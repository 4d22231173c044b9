import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useScreenWidth, useTextScale } from '../../hooks/useScreenSize';
import { measure, palette, space } from '../../theme/tokens';
import { Column, Row } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import { FootAxis, SideAxis, useGutterWidth } from './Axes';
import { Legend, type LegendEntry } from './Legend';
import { at } from './marks';
import { pointX, pointY, positionAt, type Size, type Tick } from './scale';
import { SpokenValues } from './SpokenValues';

/** What every chart is given. `describe` words one value, for the readout and for screen readers alike. */
export type ChartProps = {
  testID: string;
  summary: string;
  describe: (index: number) => string;
  ends?: [string, string];
  legend?: LegendEntry[];
};

type Props = ChartProps & {
  count: number;
  height: number;
  ticks: Tick[];
  hasGrid?: boolean;
  /** The value that is read out before any touch. */
  resting: number;
  pick: (x: number, y: number) => number;
  draw: (size: Size) => ReactNode;
  drawSelection: (size: Size, index: number) => ReactNode;
};

/** The frame that the charts share: readout, axes, touch selection and speech. */
export function Plot({
  testID,
  summary,
  describe,
  ends,
  legend,
  count,
  ticks,
  hasGrid,
  draw,
  ...props
}: Props): ReactElement {
  const gutter = useGutterWidth(ticks);
  // Right for a card on a phone, which saves a second drawing there.
  const likelyWidth = useScreenWidth() - 4 * space.m - 2 * measure.line - gutter;
  const [width, setWidth] = useState(likelyWidth);
  const height = props.height * Math.max(1, useTextScale() * 0.7);
  const size = useMemo(() => ({ width, height }), [width, height]);
  const marks = useMemo(() => draw(size), [draw, size]);
  const [touched, setTouched] = useState<{ index: number; of: number } | null>(null);
  const selected = touched?.of === count ? touched.index : props.resting;

  function select({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = positionAt(size, nativeEvent.locationX, nativeEvent.locationY);
    setTouched({ index: props.pick(x, y), of: count });
  }

  const grid = ticks.map((tick) => `M${at(pointX(size, 0), pointY(size, tick.at))}H${pointX(size, 1)}`).join('');
  return (
    <Column gap='xs'>
      <View accessible role='img' aria-label={summary}>
        <Txt as='tag' testID={`${testID}-readout`}>
          {count > 0 ? describe(selected) : summary}
        </Txt>
      </View>
      <Row gap='none'>
        <SideAxis ticks={ticks} size={size} />
        <View
          testID={testID}
          style={[styles.area, { height }]}
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => count > 0}
          onResponderGrant={select}
          onResponderMove={select}
          onResponderTerminationRequest={() => true}
        >
          <View style={styles.drawing}>
            <Svg width={width} height={height} aria-hidden>
              {count > 0 && props.drawSelection(size, selected)}
              {hasGrid && <Path d={grid} stroke={palette.hairline} />}
              {marks}
            </Svg>
            <SpokenValues count={count} describe={describe} />
          </View>
        </View>
      </Row>
      {ends && <FootAxis ends={ends} indent={gutter} />}
      {legend && <Legend entries={legend} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, userSelect: 'none' },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
