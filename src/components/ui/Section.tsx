import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Column } from './Layout';
import { Txt } from './Txt';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column style={styles.section}>
      <Txt as='label' role='heading' aria-level={2}>
        {title}
      </Txt>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.s },
});
