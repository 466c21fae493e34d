import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useCurrentUser } from '../context/AccountContext';
import { AlertListScreen } from '../screens/Alerts/AlertListScreen';
import { ParentHomeScreen } from '../screens/Home/ParentHomeScreen';
import { OfficeHomeScreen } from '../screens/Office/OfficeHomeScreen';
import { AccountScreen } from '../screens/Profile/AccountScreen';
import { ThreadListScreen } from '../screens/Questions/ThreadListScreen';
import { TeacherTodayScreen } from '../screens/Today/TeacherTodayScreen';
import { UpdateFeedScreen } from '../screens/Updates/UpdateFeedScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './stack';

const Tabs = createBottomTabNavigator<TabParams>();

const HOME_SCREENS = {
  parent: ParentHomeScreen,
  korean_teacher: TeacherTodayScreen,
  foreign_teacher: TeacherTodayScreen,
  admin: OfficeHomeScreen,
};

export function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="Home" component={HOME_SCREENS[role]} />
      <Tabs.Screen name="Updates" component={UpdateFeedScreen} />
      <Tabs.Screen name="Questions" component={ThreadListScreen} />
      {/* Mounted at once, so that the alert list is cached for offline use and for taps. */}
      <Tabs.Screen name="Alerts" component={AlertListScreen} options={{ lazy: false }} />
      <Tabs.Screen name="Profile" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
