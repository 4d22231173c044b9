import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measure, palette, space } from '../../theme/tokens';
import { Row } from './Layout';
import { StorageNotice } from './StorageNotice';
import { TopBar, type TopBarProps } from './TopBar';

type Props = TopBarProps & {
  /** The tab bar keeps a tab clear of the home bar. */
  isTab?: boolean;
  footer?: ReactNode;
  isWide?: boolean;
  children: ReactNode;
};

/** Every screen's frame: clear of the system's bars, with a title, any storage trouble, and a fixed footer. */
export function Page({ isTab, footer, isWide, children, ...bar }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // On iOS the scrolling column makes room for the keyboard by itself.
      behavior={Platform.OS === 'android' ? 'height' : undefined}
      style={[
        styles.page,
        { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <TopBar exit={isTab ? 'none' : 'back'} {...bar} />
      <StorageNotice />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={styles.footer}>
          <Row wraps style={[styles.actions, isWide && styles.wide]}>
            {footer}
          </Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type ScrollerProps = ScrollViewProps & { isWide?: boolean; isFlush?: boolean; ref?: Ref<ScrollView> };

/** A page's scrolling column. */
export function Scroller({ isWide, isFlush, ...rest }: ScrollerProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.column, isWide && styles.wide, isFlush && styles.flush]}
      {...rest}
    />
  );
}

const centred = { width: '100%', maxWidth: measure.column, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  column: { ...centred, flexGrow: 1, padding: space.m, paddingBottom: space.l, gap: space.m },
  footer: { borderTopWidth: measure.line, borderTopColor: palette.hairline },
  actions: { ...centred, justifyContent: 'flex-end', paddingHorizontal: space.m, paddingVertical: space.s },
  wide: { maxWidth: measure.wideColumn },
  flush: { paddingTop: space.none },
});
