import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { StackRoutes } from '@/hooks/navigation';
import { launchLink, spendLaunchLink } from '@/services/launch-link';
import { watchNoticeTaps } from '@/services/notifier';
import { holdLink, takePendingLinks } from '@/services/pending-link';
import { useTheme } from '@/theme';
import { noticeTarget } from './common/notice-target';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** The address of each screen, and the screen that lies under one opened by a link. */
export type Paths = NonNullable<LinkingOptions<StackRoutes>['config']>;

const WORTH_HOLDING = /^\/?(invite|shops|appointments)\/./;
const TITLE = { formatter: () => 'Barbershop Booking' };

interface Props {
  paths: Paths;
  /** Before there is a role, a link to a shop, invite or appointment is held for later. */
  holdsLinks?: boolean;
  children: ReactNode;
}

/** One group's stack of screens, tied to the address bar and to links. */
export function LinkedStack({
  paths,
  holdsLinks,
  children,
}: Props): ReactElement {
  const { dark, colors } = useTheme();
  const container = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const linking: LinkingOptions<StackRoutes> = {
    prefixes: [createURL('/'), 'barbershop://'],
    config: paths,
    getInitialURL: launchLink,
    getStateFromPath: (path, config) => {
      if (holdsLinks && WORTH_HOLDING.test(path)) void holdLink(path);
      return getStateFromPath(path, config);
    },
  };
  const theme = {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.strong,
      border: colors.divider,
      notification: colors.danger,
    },
  };

  useEffect(() => {
    if (!ready || holdsLinks) return;
    void takePendingLinks().then((links) => {
      for (const link of links) {
        const route = getStateFromPath(link, paths)?.routes.at(-1);
        if (route)
          container.dispatch(CommonActions.navigate(route.name, route.params));
      }
    });
    return watchNoticeTaps((subject) =>
      container.dispatch(noticeTarget(subject)),
    );
  }, [ready, holdsLinks, paths, container]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={TITLE}
      onReady={() => {
        spendLaunchLink();
        setReady(true);
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
