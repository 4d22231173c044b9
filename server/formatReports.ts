import { groupBy } from '../src/domain/collections';
import type { ReportBody } from '../src/domain/report';

// Control and format characters (bidi controls among them) and line breaks, then the quoting characters.
const NEEDS_ESCAPE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}"\\]/gu;
const SHORT_ESCAPES: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\t': '\\t', '"': '\\"', '\\': '\\\\' };

function escaped(character: string): string {
  return SHORT_ESCAPES[character] ?? `\\u{${character.codePointAt(0)?.toString(16)}}`;
}

/** Anyone can post, so their text must not be able to steer the terminal or pass for a line of ours. */
function quoted(text: string): string {
  return `"${text.replace(NEEDS_ESCAPE, escaped)}"`;
}

function formatReport({ createdAt, bankVersion, reason, comment }: ReportBody): string {
  const line = `  ${createdAt}  bank ${bankVersion}  ${reason}`;
  return comment ? `${line}  ${quoted(comment)}` : line;
}

function formatQuestion([questionId, reports]: [string, ReportBody[]]): string {
  const heading = `Question ${quoted(questionId)}: ${reports.length} ${reports.length === 1 ? 'report' : 'reports'}`;
  return [heading, ...reports.map(formatReport)].join('\n');
}

export function formatReports(reports: readonly ReportBody[]): string {
  if (reports.length === 0) return 'No reports yet.';
  return [...groupBy(reports, (report) => report.questionId)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(formatQuestion)
    .join('\n\n');
}
