import { useNavigation } from '@react-navigation/native';

/**
 * Returns `closeScreen()`, for use after a request. If the member has left by then,
 * `navigation.goBack()` would close the screen that they are on now.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
