import { useEffect } from 'react';
import { PICTURES } from '../data/pictures';
import { onReconnect } from '../lib/connection';
import { keepPictures } from '../lib/keepPictures';
import { syncReminders } from '../store/reminders';
import { useSetting } from '../store/settings';
import { useLanguage } from './useLanguage';
import { useOnAppState } from './useOnAppState';
import { useEntitlementRefresh } from './usePremium';
import { useReportQueue } from './useReportQueue';

/** What goes on whichever screen is showing: the entitlement, the report queue and the reminders. */
export function useBackgroundWork(): void {
  useEntitlementRefresh();

  const sendReports = useReportQueue();
  useEffect(() => {
    sendReports();
    return onReconnect(sendReports);
  }, [sendReports]);

  const examDate = useSetting('examDate');
  const reminderTime = useSetting('reminderTime');
  const language = useLanguage();
  useEffect(() => void syncReminders(), [examDate, reminderTime, language]);
  // The zone or the permission may have changed while the app was away.
  useOnAppState((isActive) => isActive && syncReminders());

  useEffect(() => void keepPictures(Object.values(PICTURES)), []);
}
