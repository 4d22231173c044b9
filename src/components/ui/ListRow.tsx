import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useScreenSize';
import { OnwardIcon, type Icon } from '../../theme/icons';
import { measure, palette, space, type Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { Row, Stretch } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type Props = Omit<TapProps, 'children'> & {
  title: string;
  caption?: string;
  value?: string;
  icon?: Icon;
  tone?: Tone;
  tileSize?: number;
  /** At the far end. A row that can be tapped has a chevron there unless it says otherwise. */
  endIcon?: Icon | null;
  /** Stands before the end, or under the title where there is no room. */
  children?: ReactNode;
};

export function ListRow({
  title,
  caption,
  value,
  icon,
  tone,
  tileSize,
  endIcon,
  children,
  style,
  ...tap
}: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  const End = endIcon === undefined && tap.onPress ? OnwardIcon : endIcon;
  const content = (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={tileSize} />}
      <Row fills wraps style={styles.middle}>
        <Stretch minWidth={88}>
          <Txt as='strong'>{title}</Txt>
          {caption !== undefined && <Txt as='caption'>{caption}</Txt>}
        </Stretch>
        {value !== undefined && <Txt tone='plain'>{value}</Txt>}
        {children}
      </Row>
      {End && <End size={18} color={palette.muted} />}
    </>
  );
  return tap.onPress ? (
    <Tap style={[styles.row, style]} {...tap}>
      {content}
    </Tap>
  ) : (
    <View style={[styles.row, style]} testID={tap.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s + space.xs,
    minHeight: measure.bar,
    paddingVertical: space.s,
  },
  middle: { rowGap: space.xs },
});
