import { create } from 'zustand';
import type { Period } from '../domain/statistics/period';

export const SUBJECTS = ['readiness', 'accuracy', 'exams', 'topics', 'coverage', 'goal', 'review', 'records'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** A card's detail. With a topic id, it is that one topic's. */
export type DetailChoice = { subject: Subject; topicId?: string };

export const useStatisticsView = create<{ period: Period; detail: DetailChoice }>(() => ({
  period: 'all',
  detail: { subject: 'readiness' },
}));
