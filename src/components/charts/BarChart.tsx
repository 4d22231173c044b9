import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { palette, space, tones } from '../../theme/tokens';
import { at } from './marks';
import { Plot, type ChartProps } from './Plot';
import { bandCentre, INSET, nearest, pointX, pointY, roundTop, ticksAt, type Size } from './scale';

export type Bar = { value: number; colour: string; target?: number };

type Props = ChartProps & { bars: Bar[]; resting: number };

export function BarChart({ bars, ...chart }: Props): ReactElement {
  const top = roundTop(Math.max(0, ...bars.map((bar) => Math.max(bar.value, bar.target ?? 0))));
  const centres = bars.map((_, index) => bandCentre(index, bars.length));
  const bandWidth = (size: Size): number => (size.width - 2 * INSET) / bars.length;

  function draw(size: Size): ReactElement {
    const half = Math.min(14, bandWidth(size) * 0.32);
    const xOf = (index: number): number => pointX(size, centres[index]);
    const targets = bars.map(({ target }, index) =>
      target === undefined ? '' : `M${at(xOf(index) - half - 1, pointY(size, target / top))}h${2 * half + 2}`,
    );
    return (
      <>
        {bars.map(({ value, colour }, index) => {
          const height = Math.max(2, pointY(size, 0) - pointY(size, value / top));
          const rect = { x: xOf(index) - half, y: pointY(size, 0) - height, width: 2 * half, height };
          return <Rect key={index} {...rect} rx={2} fill={value === 0 ? palette.track : colour} />;
        })}
        <Path d={targets.join('')} stroke={palette.ink} strokeWidth={1.5} strokeLinecap='round' />
      </>
    );
  }

  return (
    <Plot
      {...chart}
      count={bars.length}
      height={130}
      ticks={ticksAt([0, top / 2, top], top)}
      hasGrid
      pick={(x) => nearest(centres, x)}
      draw={draw}
      drawSelection={(size, index) => (
        <Rect
          x={pointX(size, index / bars.length)}
          width={bandWidth(size)}
          height={size.height}
          rx={space.xs}
          fill={tones.action.tint}
        />
      )}
    />
  );
}
