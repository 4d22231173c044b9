import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { sumOf } from '../../domain/collections';
import { palette, space } from '../../theme/tokens';
import { Plot, type ChartProps } from './Plot';
import type { Size } from './scale';

type Props = ChartProps & { parts: { value: number; colour: string }[] };

const BAR_HEIGHT = 20;
const SEAM = 1.5;

export function StackedBar({ parts, ...chart }: Props): ReactElement {
  const shown = parts.filter((part) => part.value > 0);
  const total = sumOf(parts, (part) => part.value) || 1;
  const startOf = (index: number): number => sumOf(parts.slice(0, index), (part) => part.value) / total;

  function span({ width }: Size, index: number): { x: number; width: number } {
    return { x: startOf(index) * width, width: Math.max(SEAM, (parts[index].value / total) * width - SEAM) };
  }

  return (
    <Plot
      {...chart}
      count={parts.length}
      height={44}
      ticks={[]}
      resting={Math.max(0, parts.indexOf(shown[0]))}
      pick={(x) =>
        Math.max(
          0,
          parts.findIndex((part, index) => part.value > 0 && x <= startOf(index + 1)),
        )
      }
      draw={(size) =>
        shown.map((part) => (
          <Rect
            key={part.colour}
            {...span(size, parts.indexOf(part))}
            y={space.s}
            height={BAR_HEIGHT}
            rx={space.xs}
            fill={part.colour}
          />
        ))
      }
      drawSelection={(size, index) => (
        <Rect {...span(size, index)} y={space.s + BAR_HEIGHT + space.xs} height={2} rx={1} fill={palette.muted} />
      )}
    />
  );
}
