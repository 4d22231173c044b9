import { useEffect, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { MOTION } from '../components/motion/motionPart';
import { Waiting } from '../components/ui/Waiting';
import { QUESTION_BOOKS } from '../data/questions';
import type { Language } from '../domain/bank';
import { useLanguage } from '../hooks/useLanguage';
import { useLazyPart } from '../hooks/useLazyPart';
import { afterPaint } from '../lib/afterPaint';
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

/** One part at a time, the likeliest first, so that an early tap waits for one part at most. */
async function loadEverything(language: Language): Promise<void> {
  for (const part of [LATER, QUESTION_BOOKS[language], MOTION, ...Object.values(QUESTION_BOOKS)]) {
    await afterPaint();
    // A part that fails here is asked for again by the screen that needs it, which can show the error.
    await part.load().catch(() => {});
  }
}

/** Loads the rest of the app once the first screen is up, so that nothing needs the network afterwards. */
export function LaterServices(): ReactElement | null {
  const language = useLanguage();
  useEffect(() => void loadEverything(language), [language]);
  const Services = useSyncExternalStore(LATER.subscribe, LATER.peek)?.Services;
  return Services ? <Services /> : null;
}
