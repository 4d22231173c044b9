import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Shape } from '../format/shapes';
import { readSlot, replaceText, WriteFailure } from './access';
import { sync, type SyncJob } from './sync';

type Change<T> = (value: T) => T;

type Options<T> = {
  key: string;
  shape: Shape<T>;
  initial: T;
  /** While true, changes stay in memory. */
  mustWait?: () => boolean;
};

export type Cell<T> = {
  useStore: UseBoundStore<StoreApi<{ value: T; isRead: boolean }>>;
  get: () => T;
  refresh: () => Promise<void>;
  /** Shows the change at once and saves it. */
  change: (change: Change<T>) => Promise<void>;
  /** Shows the change at once and saves it with the next one. */
  changeUnhurried: (change: Change<T>) => void;
};

/**
 * A small stored value. Changes are functions, applied to whatever is stored when they are saved, so that neither a
 * failed read nor a second browser tab makes one overwrite what it never saw.
 */
export function createCell<T>({ key, shape, initial, mustWait }: Options<T>): Cell<T> {
  const useStore = create(() => ({ value: initial, isRead: false }));
  let stored = initial;
  let storedText: string | null | undefined;
  let unsaved: Change<T>[] = [];

  const applied = (changes: Change<T>[]): T => changes.reduce((value, change) => change(value), stored);

  async function run(): Promise<void> {
    const batch = [...unsaved];
    const isHeld = mustWait?.();
    const slot = await readSlot(key, shape);
    if (slot.text !== storedText) {
      stored = slot.value ?? stored;
      storedText = slot.text;
      useStore.setState({ value: applied(unsaved), isRead: true });
    }
    if (batch.length === 0 && (slot.text !== null || stored === initial)) return;
    if (isHeld) throw new WriteFailure(`${key} is waiting for another write`);
    const value = applied(batch);
    const text = JSON.stringify(value);
    if (text !== slot.text) await replaceText(slot.key, slot.text, text);
    stored = value;
    storedText = text;
    unsaved = unsaved.slice(batch.length);
  }

  const job: SyncJob = { run };

  function changeUnhurried(change: Change<T>): void {
    unsaved.push(change);
    useStore.setState(({ value }) => ({ value: change(value) }));
  }

  return {
    useStore,
    get: () => useStore.getState().value,
    refresh: () => sync(job),
    changeUnhurried,
    change: (change) => {
      changeUnhurried(change);
      return sync(job);
    },
  };
}
