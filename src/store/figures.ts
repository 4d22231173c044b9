import { poolOf } from '../data/bank';
import type { LicenceClass } from '../domain/bank';
import type { Day } from '../domain/day';
import type { StudyEvent } from '../domain/history';
import { overviewOf, periodFiguresOf } from '../domain/statistics';
import { ledgerOf } from '../domain/statistics/ledger';
import { predictionFor } from '../domain/statistics/readiness';
import { recordsOf } from '../domain/statistics/records';
import { rememberLast } from '../lib/rememberLast';

// Each of these passes over the whole history, so it is done once for all the screens that need it.

export const sharedLedger = rememberLast((events: StudyEvent[], licenceClass: LicenceClass) =>
  ledgerOf(events, licenceClass, poolOf(licenceClass)),
);

export const sharedPrediction = rememberLast((events: StudyEvent[], licenceClass: LicenceClass, today: Day) =>
  predictionFor(sharedLedger(events, licenceClass).marks, poolOf(licenceClass), licenceClass, today),
);

export const sharedOverview = rememberLast(overviewOf);

export const sharedRecords = rememberLast(recordsOf);

export const sharedPeriodFigures = rememberLast(periodFiguresOf);
