import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useLanguage } from '@/hooks/language';
import type { TabRoutes } from '@/hooks/navigation';
import { useWide } from '@/hooks/use-wide';
import { ProfileMenu } from './profile';
import { TabBar } from './tab-bar';

export const Tab = createBottomTabNavigator<TabRoutes>();

/** A role's own tabs, and Profile after them. */
export function RoleTabs({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  return (
    <Tab.Navigator
      screenLayout={({ children: screen }) => (
        <Fragment key={language}>{screen}</Fragment>
      )}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: useWide() ? 'left' : 'bottom',
      }}
      tabBar={(props) => <TabBar key={language} {...props} />}
    >
      {children}
      <Tab.Screen name="Profile" component={ProfileMenu} />
    </Tab.Navigator>
  );
}
