import type { ReactElement } from 'react';
import { useWords } from '../../hooks/useWords';
import { percentOf, type Tally } from '../../domain/statistics/tally';
import { Column, Row, Stretch } from '../ui/Layout';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

type Props = {
  label: string;
  tally: Tally;
  /** Stands in place of the percentage and counts. */
  figure?: string;
};

/** A labelled bar with its counts on the right. */
export function TallyBar({ label, tally, figure }: Props): ReactElement {
  const words = useWords();
  return (
    <Column gap='xs' accessible>
      <Row gap='xs' wraps>
        <Stretch minWidth={110}>
          <Txt as='tag'>{label}</Txt>
        </Stretch>
        <Txt as='caption'>{figure ?? words.accuracy(tally)}</Txt>
      </Row>
      <Meter percent={percentOf(tally) ?? 0} />
    </Column>
  );
}
