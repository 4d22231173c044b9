import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageHealth } from '../../store/persistence/health';
import { WarningIcon } from '../../theme/icons';
import { EmptyState } from '../ui/EmptyState';
import { Waiting } from '../ui/Waiting';

/** Stands in for figures that need the whole history, since a part of it would give wrong ones. */
export function HistoryPending(): ReactElement {
  const { t } = useTranslation();
  const hasTrouble = useStorageHealth((health) => health.trouble === 'read');
  return hasTrouble ? <EmptyState icon={WarningIcon} tone='time' title={t('storage.historyUnread')} /> : <Waiting />;
}
