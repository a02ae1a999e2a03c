import { useNavigation } from '@react-navigation/native';

/** Closes the screen after a request. If the user has left meanwhile, a plain `goBack` would close another screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
