import { useMutation } from '@tanstack/react-query';
import { queryClient } from '../store/queries';
import { sendQueuedReports } from '../store/reportQueue';

/** Gives a function that sends the queue. Calls share a scope, so they take turns and no report goes twice at once. */
export function useReportQueue(): () => void {
  return useMutation({ mutationFn: sendQueuedReports, scope: { id: 'reports' } }, queryClient).mutate;
}
