import { useMemo, type ReactElement, type ReactNode } from 'react';
// moti's index would load all of its components, and framer-motion with them.
import { useMotify } from 'moti/author';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme/tokens';

export type SlideInProps = { subject: string; children: ReactNode };

const TRANSITION = { type: 'timing', duration: 160 } as const;

/** Slides its children up into place, and again whenever the subject changes. */
export function SlideIn({ subject, children }: SlideInProps): ReactElement {
  const start = useReducedMotion() ? 0 : space.s;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new sequence is what makes moti play it again
  const animate = useMemo(() => ({ translateY: [{ value: start, duration: 0 }, 0] }), [start, subject]);
  const { style } = useMotify({ animate, transition: TRANSITION });
  return <Animated.View style={style}>{children}</Animated.View>;
}
