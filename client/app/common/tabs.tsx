import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import type { TabRoutes } from '@/hooks/navigation';
import { ProfileMenu } from './profile';
import { TabBar } from './tab-bar';

export const Tab = createBottomTabNavigator<TabRoutes>();

/** A role's own tabs, and Profile after them. */
export function RoleTabs({ children }: { children: ReactNode }): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {children}
      <Tab.Screen name="Profile" component={ProfileMenu} />
    </Tab.Navigator>
  );
}
