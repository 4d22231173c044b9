import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, measure, palette, space, type Tone } from '../../theme/tokens';
import { Row, Stretch } from './Layout';
import { Txt } from './Txt';

type Figure = { label: string; value: string; note?: string; tone?: Tone; testID?: string };

export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Row wraps style={styles.tiles}>
      {figures.map(({ label, value, note, tone, testID }) => (
        <Stretch key={label} minWidth={76} accessible testID={testID} style={styles.tile}>
          <Txt as='title' tone={tone} isCentred>
            {value}
          </Txt>
          <Txt as='caption' isCentred>
            {note === undefined ? label : `${label}\n${note}`}
          </Txt>
        </Stretch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    paddingVertical: space.s + space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corner.m,
    borderWidth: measure.line,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
});
