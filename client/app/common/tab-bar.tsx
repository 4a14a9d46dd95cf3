import { t } from '@lingui/core/macro';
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
import { CornerCount } from '@/components/ui/corner-count';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TabRoutes } from '@/hooks/navigation';
import { useWide } from '@/hooks/use-wide';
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

function labelOf(tab: keyof TabRoutes): string {
  return {
    Agenda: t`Agenda`,
    Customers: t`Customers`,
    Shop: t`Shop`,
    Home: t`Home`,
    Discover: t`Discover`,
    Appointments: t`Appointments`,
    Points: t`Points`,
    Profile: t`Profile`,
  }[tab];
}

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
  const label = labelOf(name);
  const wide = useWide();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={ROLE}
      aria-selected={selected}
      aria-label={waiting > 0 ? t`${label}, ${waiting} waiting` : label}
      testID={`tab-${name}`}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
      style={[
        styles.tab,
        name === 'Appointments' && styles.longest,
        !wide && styles.share,
      ]}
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
        {label}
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
  const wide = useWide();
  return (
    <View
      style={[
        styles.bar,
        wide && styles.rail,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={wide ? styles.railTabs : styles.tabs}>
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
