import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { groupBy } from '../../domain/collections';
import { palette, tones } from '../../theme/tokens';
import { at, type MarkStyle } from './marks';
import { Plot, type ChartProps } from './Plot';
import { INSET, nearest, pointX, pointY, ticksAt, type Size } from './scale';

export type LinePoint = {
  x: number;
  /** From 0 to 100. */
  value: number;
  mark: MarkStyle;
  /** How the line meets the point: it runs on to it, starts anew at it, or passes it by. */
  line: 'joins' | 'starts' | 'skips';
};

type Props = ChartProps & { points: LinePoint[]; threshold?: number };

export function LineChart({ points, threshold, ...chart }: Props): ReactElement {
  function draw(size: Size): ReactElement {
    const placed = points.map((point) => ({ ...point, x: pointX(size, point.x), y: pointY(size, point.value / 100) }));
    const radius = Math.min(3.5, Math.max(1, size.width / placed.length / 4));
    const line = placed
      .filter((point) => point.line !== 'skips')
      .map((point, index) => `${index > 0 && point.line === 'joins' ? 'L' : 'M'}${at(point.x, point.y)}`);
    return (
      <>
        {threshold !== undefined && (
          <Path
            d={`M${at(INSET, pointY(size, threshold / 100))}H${pointX(size, 1)}`}
            stroke={palette.ink}
            strokeDasharray='4 4'
          />
        )}
        <Path
          d={line.join('')}
          fill='none'
          stroke={tones.action.soft}
          strokeWidth={Math.min(2, radius)}
          strokeLinejoin='round'
        />
        {[...groupBy(placed, (point) => point.mark)].map(([{ shape, fill, stroke }, own], index) => (
          <Path
            key={index}
            testID={`${chart.testID}-marks`}
            d={own.map((point) => shape(point.x, point.y, radius)).join('')}
            fill={fill}
            stroke={stroke}
            strokeWidth={Math.min(2, radius * 0.8)}
            strokeLinecap='round'
          />
        ))}
      </>
    );
  }

  return (
    <Plot
      {...chart}
      count={points.length}
      height={150}
      ticks={ticksAt([0, threshold ?? 50, 100], 100)}
      hasGrid
      resting={points.length - 1}
      pick={(x) =>
        nearest(
          points.map((point) => point.x),
          x,
        )
      }
      draw={draw}
      drawSelection={(size, index) => (
        <Rect
          x={pointX(size, points[index].x) - INSET}
          width={2 * INSET}
          height={size.height}
          rx={INSET}
          fill={tones.action.tint}
        />
      )}
    />
  );
}
