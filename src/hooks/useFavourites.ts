import { useMemo } from 'react';
import { favouritesOf } from '../domain/summary';
import { usePool, useSummary } from './useStudyData';

export function useFavourites(): string[] {
  const summary = useSummary();
  const pool = usePool();
  return useMemo(() => favouritesOf(summary, pool), [summary, pool]);
}
