import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { corner, measure, palette, space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { ConfirmDialog } from './ConfirmDialog';

const TOASTS: ToastConfig = {
  notice: ({ text1, isVisible }) =>
    isVisible && (
      <View role='alert' testID='toast' style={styles.toast}>
        <Txt as='tag' tone='onSolid' isCentred>
          {text1}
        </Txt>
      </View>
    ),
};

/** What stands over every screen, and what runs behind them. */
export function Services(): ReactElement {
  useBackgroundWork();
  return (
    <>
      <ConfirmDialog />
      <View style={styles.layer}>
        <Toast config={TOASTS} swipeable={false} topOffset={useSafeAreaInsets().top + measure.bar + space.s} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    marginHorizontal: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xs,
    borderRadius: corner.m,
    backgroundColor: palette.ink,
  },
});
