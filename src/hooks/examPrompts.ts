import { poolOf } from '../data/bank';
import { isAnswered } from '../domain/exam';
import { i18n } from '../i18n';
import { askToConfirm } from '../store/confirmation';
import { closeExam, useExam } from '../store/exam';

/** Resolves to true once no exam is open, asking to abandon the one that is. */
export async function askToAbandonExam(): Promise<boolean> {
  if (!useExam.getState().exam) return true;
  const isConfirmed = await askToConfirm({
    title: i18n.t('exam.abandonTitle'),
    message: i18n.t('exam.abandonMessage'),
    confirmLabel: i18n.t('exam.abandon'),
    isDestructive: true,
  });
  if (isConfirmed) void closeExam('ABANDONED');
  return isConfirmed;
}

/** Submits the exam, asking first if any question is unanswered. */
export async function askToSubmitExam(): Promise<void> {
  const { exam } = useExam.getState();
  if (!exam) return;
  const count = exam.items.filter((item) => !isAnswered(item, poolOf(exam.licenceClass))).length;
  const isConfirmed =
    count === 0 ||
    (await askToConfirm({
      title: i18n.t('exam.submitTitle'),
      message: i18n.t('exam.submitMessage', { count }),
      confirmLabel: i18n.t('exam.submit'),
    }));
  if (isConfirmed) await closeExam('SUBMITTED');
}
