import type { ReactElement } from 'react';
import { msLeft } from '../../domain/exam';
import { clockText } from '../../i18n/words';
import { useExam } from '../../store/exam';
import { TimerIcon } from '../../theme/icons';
import { Tag } from '../ui/Tag';

const LAST_STRETCH_SECONDS = 5 * 60;

/** The only part of the exam that follows the clock, so a tick redraws nothing else. */
export function ExamTimer(): ReactElement | null {
  const seconds = useExam(({ exam }) => (exam ? Math.max(0, Math.ceil(msLeft(exam) / 1000)) : 0));
  if (seconds === Infinity) return null;
  return (
    <Tag
      role='timer'
      testID='timer'
      icon={TimerIcon}
      tone={seconds < LAST_STRETCH_SECONDS ? 'wrong' : 'time'}
      label={clockText(seconds)}
    />
  );
}
