import { useNavigation } from '@react-navigation/native';

/** Only the screen on top goes back, so a double tap closes one screen and not two. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
