import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../theme/icons';
import { space, type Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Txt } from './Txt';

type Props = { icon: Icon; tone?: Tone; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <Column gap='m' style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Txt as='heading' isCentred>
        {title}
      </Txt>
      {message !== undefined && (
        <Txt tone='plain' isCentred>
          {message}
        </Txt>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    padding: space.l,
  },
});
