import { i18n } from '../i18n';
import { showToast } from '../lib/toast';
import { askToConfirm } from '../store/confirmation';
import { useStorageHealth } from '../store/persistence/health';
import { record } from '../store/study';
import { askToAbandonExam } from './examPrompts';

export async function askToResetHistory(): Promise<void> {
  if (!(await askToAbandonExam())) return;
  const isConfirmed = await askToConfirm({
    title: i18n.t('settings.resetTitle'),
    message: i18n.t('settings.resetMessage'),
    confirmLabel: i18n.t('settings.resetConfirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await record({ kind: 'reset' });
  if (!useStorageHealth.getState().trouble) showToast(i18n.t('settings.resetDone'));
}
