import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { corner, measure, space, tones, type Tone } from '../../theme/tokens';
import { Row, Stretch } from './Layout';
import { PillButton } from './PillButton';
import { Txt } from './Txt';

type Props = ViewProps & { message: string; tone?: Tone; action?: { label: string; onPress: () => void } };

export function Notice({ message, tone = 'time', action, style, ...rest }: Props): ReactElement {
  const { tint, soft } = tones[tone];
  return (
    <Row wraps style={[styles.notice, { backgroundColor: tint, borderColor: soft }, style]} {...rest}>
      <Stretch minWidth={170}>
        <Txt as='tag' tone={tone}>
          {message}
        </Txt>
      </Stretch>
      {action && <PillButton label={action.label} onPress={action.onPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: measure.touch,
    alignContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.m,
    borderWidth: measure.line,
  },
});
