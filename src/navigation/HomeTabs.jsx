import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useUnreadCount } from '../hooks/useNotifications';
import FeedScreen from '../screens/signedIn/feed/FeedScreen';
import NotificationsScreen from '../screens/signedIn/notifications/NotificationsScreen';
import ProfileScreen from '../screens/signedIn/profile/ProfileScreen';
import ScanScreen from '../screens/signedIn/scan/ScanScreen';
import SearchScreen from '../screens/signedIn/search/SearchScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function HomeTabs() {
  useLiveUpdates();
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
