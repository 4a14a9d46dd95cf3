import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { CornerCount } from '@/components/corner-count';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TabRoutes } from '@/hooks/navigation';
import { useTheme } from '@/theme';
import { useStyles } from './tab-bar-styles';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Agenda: CalendarDays,
  Customers: Users,
  Shop: Store,
  Home: House,
  Discover: Compass,
  Appointments: CalendarDays,
  Points: Gift,
  Profile: UserRound,
};

/** VoiceOver does not announce the tab role. */
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface ButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  selected: boolean;
  waiting: number;
}

function TabButton({
  name,
  selected,
  waiting,
  navigation,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[name];
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={ROLE}
      aria-selected={selected}
      aria-label={waiting > 0 ? `${name}, ${waiting} waiting` : name}
      testID={`tab-${name}`}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
      style={[styles.tab, name === 'Appointments' && styles.longest]}
    >
      <View>
        <Icon size={24} color={colors[ink]} />
        <CornerCount count={waiting} style={styles.count} />
      </View>
      <Text
        variant="caption"
        color={ink}
        allowFontScaling={false}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** The library's own bar draws every icon twice, and all of them again at each change of screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabRoutes}
            selected={index === state.index}
            waiting={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
