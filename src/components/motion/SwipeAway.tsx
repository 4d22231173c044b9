import { useRef, type ReactElement, type ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

export { GestureHandlerRootView as SwipeArea } from 'react-native-gesture-handler';

type Props = {
  testID: string;
  behind: ReactNode;
  onSwiped: () => void;
  /** A mouse drag also ends in a press, which the row should ignore while `isSwiping` says so. */
  children: (isSwiping: () => boolean) => ReactNode;
};

export function SwipeAway({ testID, behind, onSwiped, children }: Props): ReactElement {
  const isSwiping = useRef(false);
  return (
    <ReanimatedSwipeable
      testID={testID}
      rightThreshold={88}
      renderRightActions={() => behind}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={onSwiped}
    >
      {children(() => isSwiping.current)}
    </ReanimatedSwipeable>
  );
}
