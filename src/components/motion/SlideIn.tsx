import type { ReactElement, ReactNode } from 'react';
import { MotiView } from 'moti';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme/tokens';

export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const from = { translateY: useReducedMotion() ? 0 : space.s };
  return (
    <MotiView from={from} animate={{ translateY: 0 }} transition={{ type: 'timing', duration: 160 }}>
      {children}
    </MotiView>
  );
}
