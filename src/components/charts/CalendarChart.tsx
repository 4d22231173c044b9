import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { groupBy } from '../../domain/collections';
import { palette, space } from '../../theme/tokens';
import { box } from './marks';
import { Plot, type ChartProps } from './Plot';
import { bandCentre, INSET, pointX, pointY, type Size } from './scale';

type Props = ChartProps & {
  /** One a day, from a Monday. */
  colours: string[];
  weeks: number;
  weekdays: string[];
};

/** A column a week, with Monday at the top. */
export function CalendarChart({ colours, weeks, weekdays, ...chart }: Props): ReactElement {
  function cell(size: Size, index: number, margin: number): { x: number; y: number; width: number; height: number } {
    return {
      x: pointX(size, Math.floor(index / 7) / weeks) + margin,
      y: pointY(size, 1 - (index % 7) / 7) + margin,
      width: (size.width - 2 * INSET) / weeks - 2 * margin,
      height: (size.height - 2 * INSET) / 7 - 2 * margin,
    };
  }

  function draw(size: Size): ReactElement[] {
    return [...groupBy(colours.keys(), (index) => colours[index])].map(([colour, indices]) => {
      const cells = indices.map((index) => cell(size, index, space.xs));
      const path = cells.map(({ x, y, width, height }) => box(x, y, width, height)).join('');
      return <Path key={colour} d={path} fill={colour} stroke={colour} strokeWidth={space.xs} strokeLinejoin='round' />;
    });
  }

  function pick(x: number, y: number): number {
    const week = Math.min(weeks - 1, Math.floor(x * weeks));
    return Math.min(colours.length - 1, week * 7 + Math.min(6, Math.floor((1 - y) * 7)));
  }

  return (
    <Plot
      {...chart}
      count={colours.length}
      height={184}
      ticks={weekdays.map((label, row) => ({ at: 1 - bandCentre(row, 7), label }))}
      resting={colours.length - 1}
      pick={pick}
      draw={draw}
      drawSelection={(size, index) => (
        <Rect {...cell(size, index, 0)} rx={space.xs} fill='none' stroke={palette.ink} strokeWidth={1.5} />
      )}
    />
  );
}
