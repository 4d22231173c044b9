import { BANK } from '../data/bank';
import type { ReportBody } from '../domain/report';
import { afterTry, queued, withReport, type FeedbackReport } from '../domain/reportQueue';
import { isOnline } from '../lib/connection';
import { reportSender } from '../lib/feedback';
import { newId } from '../lib/ids';
import { reportsCell } from './reports';

function changeReport(id: string, change: (report: FeedbackReport) => FeedbackReport): Promise<void> {
  return reportsCell.change((reports) => reports.map((report) => (report.body.id === id ? change(report) : report)));
}

export function queueReport(fields: Pick<ReportBody, 'questionId' | 'reason' | 'comment'>): Promise<void> {
  const body = { ...fields, id: newId(), createdAt: new Date().toISOString(), bankVersion: BANK.version };
  return reportsCell.change((reports) => withReport(reports, body));
}

export function requeueReport(id: string): Promise<void> {
  return changeReport(id, (report) => queued(report.body));
}

/** Gives each queued report one try, oldest first. Offline, or with no backend set, it uses none. */
export async function sendQueuedReports(): Promise<void> {
  await reportsCell.refresh();
  const sender = reportSender();
  if (!sender) return;
  for (const { body } of reportsCell
    .get()
    .filter((report) => report.status === 'QUEUED')
    .reverse()) {
    if (!(await isOnline())) return;
    const wasAccepted = await sender.send(body).then(
      () => true,
      () => false,
    );
    await changeReport(body.id, (report) => afterTry(report, wasAccepted));
  }
}
