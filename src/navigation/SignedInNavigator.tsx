import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useCurrentUser } from '../context/AccountContext';
import { allowanceRoutes } from '../screens/Allowance/routes';
import { campMapRoutes } from '../screens/CampMap/routes';
import { childRoutes } from '../screens/Child/routes';
import { documentRoutes } from '../screens/Documents/routes';
import { galleryRoutes } from '../screens/Gallery/routes';
import { homeSchoolRoutes } from '../screens/HomeSchool/routes';
import { lessonRoutes } from '../screens/Lessons/routes';
import { noticeRoutes } from '../screens/Notices/routes';
import { officeRoutes } from '../screens/Office/routes';
import { OutboxScreen } from '../screens/Outbox/OutboxScreen';
import { NotificationSettingsScreen } from '../screens/Preferences/NotificationSettingsScreen';
import { privacyRoutes } from '../screens/Privacy/routes';
import { questionRoutes } from '../screens/Questions/routes';
import { updateRoutes } from '../screens/Updates/routes';
import { PhotoViewerScreen } from '../screens/Viewer/PhotoViewerScreen';
import { palette } from '../theme/tokens';
import { rootNavigation, Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useExternalNavigation } from './useExternalNavigation';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

export function SignedInNavigator() {
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => ({ ...NAVIGATION_THEME, isMotionReduced }), [isMotionReduced]);
  const animation = isMotionReduced ? 'fade' : 'default';
  useExternalNavigation(useCurrentUser().id, isReady);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Outbox" component={OutboxScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        {updateRoutes}
        {questionRoutes}
        {allowanceRoutes}
        {noticeRoutes}
        {galleryRoutes}
        {documentRoutes}
        {campMapRoutes}
        {homeSchoolRoutes}
        {lessonRoutes}
        {childRoutes}
        {privacyRoutes}
        {officeRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
