import { useEffect, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { MOTION } from '../components/motion/motionPart';
import { Waiting } from '../components/ui/Waiting';
import { QUESTION_BOOKS } from '../data/questions';
import { useLazyPart } from '../hooks/useLazyPart';
import { lazyPart } from '../lib/lazyPart';
import type * as LaterScreens from './laterScreens';

const LATER = lazyPart(() => import('./laterScreens'));

/** A screen that waits, if it must, for its code to arrive. */
export function later(name: keyof typeof LaterScreens): ComponentType<object> {
  return function LaterScreen(props): ReactElement {
    const Screen = useLazyPart(LATER)?.[name] as ComponentType<object> | undefined;
    return Screen ? <Screen {...props} /> : <Waiting />;
  };
}

function loadEverything(): void {
  // A part that fails here is asked for again by the screen that needs it, which can show the error.
  for (const part of [LATER, ...Object.values(QUESTION_BOOKS), MOTION]) part.load().catch(() => {});
}

/** Loads the rest of the app once the first screen is up, so that nothing needs the network afterwards. */
export function LaterServices(): ReactElement | null {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(loadEverything));
    return () => cancelAnimationFrame(frame);
  }, []);
  const Services = useSyncExternalStore(LATER.subscribe, LATER.peek)?.Services;
  return Services ? <Services /> : null;
}
