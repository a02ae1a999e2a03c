import { useNavigation } from '@react-navigation/native';

/** Goes to a tab from anywhere, closing the screens above it. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen: 'Feed' | 'Map' | 'Events' | 'Market' | 'Chats') =>
    navigation.navigate('Home', { screen }, { pop: true });
}
