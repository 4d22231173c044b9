import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { palette, tones } from '../../theme/tokens';

/** `gap` is the length of the circle that is left undrawn. */
export type ArcProps = CircleProps & { gap: number };

type Props = {
  percent: number;
  size: number;
  colour?: string;
  trackColour?: string;
  arc?: ComponentType<ArcProps>;
  children?: ReactNode;
};

function StillArc({ gap, ...circle }: ArcProps): ReactElement {
  return <Circle {...circle} strokeDashoffset={gap} />;
}

export function Ring({
  percent,
  size,
  colour = tones.action.solid,
  trackColour = palette.track,
  arc: Arc = StillArc,
  children,
}: Props): ReactElement {
  const strokeWidth = Math.min(9, size / 11);
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={trackColour} />
        {percent > 0 && (
          <Arc
            {...circle}
            stroke={colour}
            strokeLinecap='round'
            strokeDasharray={`${length} ${length}`}
            transform={`rotate(-90 ${centre} ${centre})`}
            gap={length * (1 - percent / 100)}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
