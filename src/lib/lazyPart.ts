import { createStore } from 'zustand';

/** Code or data that stays off the start-up path. */
export type LazyPart<T> = {
  load: () => Promise<void>;
  /** Undefined until it has loaded. */
  peek: () => T | undefined;
  subscribe: (listener: () => void) => () => void;
};

export function lazyPart<T>(importPart: () => Promise<T>): LazyPart<T> {
  const { getState, setState, subscribe } = createStore<T | undefined>(() => undefined);
  let loading: Promise<void> | undefined;

  async function load(): Promise<void> {
    try {
      setState(await importPart(), true);
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  return { load: () => (loading ??= load()), peek: getState, subscribe };
}
