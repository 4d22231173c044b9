import axios from 'axios';
import type { ReportBody } from '../domain/report';

/** `send` resolves once the backend has the report, and rejects otherwise. */
export type ReportSender = { send: (report: ReportBody) => Promise<void> };

const TIMEOUT_MS = 15_000;

/** Null without an absolute address: a relative one would reach the app's own host, which may answer 200 to anything. */
export function reportSender(address = process.env.EXPO_PUBLIC_FEEDBACK_URL): ReportSender | null {
  if (!address || !/^https?:\/\//.test(address)) return null;
  const url = address.replace(/(\/feedback)?\/?$/, '/feedback');
  return {
    send: async (report) => {
      await axios.post(url, report, { timeout: TIMEOUT_MS });
    },
  };
}
