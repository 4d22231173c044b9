import { useStorageHealth, type Trouble } from '../store/persistence/health';
import { sync } from '../store/persistence/sync';
import { changeSettings, useSetting } from '../store/settings';

export type StorageProblem = { kind: Trouble | 'damage'; respond: () => void };

export function useStorageProblem(): StorageProblem | null {
  const trouble = useStorageHealth((health) => health.trouble);
  const damagedKeys = useStorageHealth((health) => health.damagedKeys);
  const knownDamage = useSetting('knownDamage');
  if (trouble) return { kind: trouble, respond: () => sync() };
  const news = damagedKeys.filter((key) => !knownDamage.includes(key));
  if (news.length === 0) return null;
  return { kind: 'damage', respond: () => changeSettings({ knownDamage: [...knownDamage, ...news] }) };
}
