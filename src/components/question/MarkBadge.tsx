import type { ReactElement } from 'react';
import type { Verdict } from '../../domain/history';
import { BlankIcon, CloseIcon, TickIcon } from '../../theme/icons';
import { Marker } from '../ui/Marker';

const LOOKS = {
  right: { tone: 'right', icon: TickIcon },
  wrong: { tone: 'wrong', icon: CloseIcon },
  blank: { tone: 'plain', icon: BlankIcon },
} as const;

export function MarkBadge({ verdict, size }: { verdict: Verdict; size?: number }): ReactElement {
  return <Marker {...LOOKS[verdict]} size={size} />;
}
