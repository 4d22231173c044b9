import { poolOf } from '../data/bank';
import type { LicenceClass } from '../domain/bank';
import type { StudyEvent } from '../domain/history';
import { ledgerOf, type Ledger } from '../domain/statistics/ledger';

let latest: { events: StudyEvent[]; licenceClass: LicenceClass; ledger: Ledger } | undefined;

/** Screens share one pass over the history, until it or the class changes. */
export function currentLedger(events: StudyEvent[], licenceClass: LicenceClass): Ledger {
  if (latest?.events !== events || latest.licenceClass !== licenceClass) {
    latest = { events, licenceClass, ledger: ledgerOf(events, licenceClass, poolOf(licenceClass)) };
  }
  return latest.ledger;
}
