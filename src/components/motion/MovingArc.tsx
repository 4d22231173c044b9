import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import type { ArcProps } from '../ui/Ring';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Reanimated skips the motion for users who have asked the system to reduce it. */
export function MovingArc({ gap, ...circle }: ArcProps): ReactElement {
  const shownGap = useSharedValue(gap);
  useEffect(() => shownGap.set(withTiming(gap, { duration: 600 })), [gap, shownGap]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: shownGap.get() }));
  return <AnimatedCircle {...circle} animatedProps={animatedProps} />;
}
