import { createContext, useContext } from 'react';
import { measure } from '../theme/tokens';

/** One subscription to the window serves every component. */
export const ScreenSizeContext = createContext({ width: 0, textScale: 1 });

export function useScreenWidth(): number {
  return useContext(ScreenSizeContext).width;
}

export function useIsTablet(): boolean {
  return useScreenWidth() > measure.phoneLimit;
}

export function useTextScale(): number {
  return useContext(ScreenSizeContext).textScale;
}

/** Decoration gives way to text at these sizes. */
export function useHasLargeText(): boolean {
  return useTextScale() >= 1.5;
}
