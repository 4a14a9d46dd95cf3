import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '@/hooks/navigation';
import { fonts, size, useTheme } from '@/theme';

export const Tab = createBottomTabNavigator<TabRoutes>();

export function tabIcon(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export function TabBar({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={({ route }) => ({
        tabBarButtonTestID: `tab-${route.name}`,
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.medium,
          fontSize: width < 380 ? 9.5 : 11,
          lineHeight: 16,
          marginHorizontal: -5,
          maxWidth: 120,
        },
        tabBarBadgeStyle: {
          fontFamily: fonts.semibold,
          fontSize: 11,
          color: colors.onAccent,
        },
        tabBarStyle: {
          height: 60 + bottom,
          paddingTop: 2,
          paddingHorizontal: Math.max(0, (width - size.column) / 2),
        },
      })}
    >
      {children}
    </Tab.Navigator>
  );
}
