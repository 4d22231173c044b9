import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { measure, space } from '../../theme/tokens';
import { Column, Row } from '../ui/Layout';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

type Props = { position: number; total: number; timer?: ReactNode };

export const RunProgress = memo(function RunProgress({ position, total, timer }: Props): ReactElement {
  return (
    <Row style={styles.line}>
      {timer}
      <Column fills>
        <Meter percent={((position + 1) / total) * 100} height={6} />
      </Column>
      <Txt as='caption' testID='progress'>{`${position + 1}/${total}`}</Txt>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: measure.wideColumn,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
});
