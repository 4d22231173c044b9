import type { ReportBody } from './report';

export const REPORT_STATUSES = ['QUEUED', 'SENT', 'FAILED'] as const;
export type FeedbackReport = { body: ReportBody; status: (typeof REPORT_STATUSES)[number]; failedTries: number };

const MOST_TRIES = 3;
const KEPT_SENT_REPORTS = 30;

export function queued(body: ReportBody): FeedbackReport {
  return { body, status: 'QUEUED', failedTries: 0 };
}

export function afterTry(report: FeedbackReport, wasAccepted: boolean): FeedbackReport {
  if (wasAccepted || report.status === 'SENT') return { ...report, status: 'SENT' };
  const failedTries = report.failedTries + 1;
  return { ...report, failedTries, status: failedTries >= MOST_TRIES ? 'FAILED' : 'QUEUED' };
}

/** Adds a report at the front. The server holds the sent ones, so only the latest of those stay on the device. */
export function withReport(reports: readonly FeedbackReport[], body: ReportBody): FeedbackReport[] {
  const old = new Set(reports.filter((report) => report.status === 'SENT').slice(KEPT_SENT_REPORTS));
  return [queued(body), ...reports.filter((report) => !old.has(report) && report.body.id !== body.id)];
}
