import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { ChatsScreen } from '../screens/Chats/ChatsScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MarketScreen } from '../screens/Market/MarketScreen';
import { TabBar, type TabName } from './TabBar';

type TabRoutes = Record<TabName, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  useLiveUpdates();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Market" component={MarketScreen} />
      <Tabs.Screen name="Chats" component={ChatsScreen} />
    </Tabs.Navigator>
  );
}
