import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { ToastHost } from '../shell/ToastHost.js';
import { TabBar } from './TabBar.js';
import { SHARED_SCREENS, TABS } from './tabs.js';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function TabStack({ route }) {
  const screens = { ...TABS[route.name].screens, ...SHARED_SCREENS };
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors }), [dark, colors]);
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        {Object.keys(TABS).map((name) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
      <ToastHost bottomOffset={tabBarHeight} />
    </NavigationContainer>
  );
}
