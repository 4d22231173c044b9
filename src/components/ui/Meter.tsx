import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { palette, tones } from '../../theme/tokens';

/** A bar from 0 to 100 that repeats a figure standing beside it. */
export function Meter({ percent, height = 8 }: { percent: number; height?: number }): ReactElement {
  return (
    <Svg width='100%' height={height} aria-hidden>
      <Rect width='100%' height={height} rx={height / 2} fill={palette.track} />
      {percent > 0 && <Rect width={`${percent}%`} height={height} rx={height / 2} fill={tones.action.solid} />}
    </Svg>
  );
}
