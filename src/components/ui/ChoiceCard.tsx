import type { ComponentProps, ReactElement } from 'react';
import { TickIcon } from '../../theme/icons';
import { CardRow } from './CardRow';
import { Marker } from './Marker';
import { panelStyles } from './Panel';

export function ChosenMarker({ isChosen }: { isChosen: boolean }): ReactElement {
  return <Marker size={24} {...(isChosen && { tone: 'action', icon: TickIcon })} />;
}

export function ChoiceCard({ isChosen, ...row }: ComponentProps<typeof CardRow> & { isChosen: boolean }): ReactElement {
  return (
    <CardRow role='radio' aria-checked={isChosen} endIcon={null} style={isChosen && panelStyles.chosen} {...row}>
      <ChosenMarker isChosen={isChosen} />
    </CardRow>
  );
}
