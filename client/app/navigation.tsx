import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import {
  type ReactElement,
  type ReactNode,
  Suspense,
  useEffect,
  useState,
} from 'react';
import { Spinner } from '@/components/ui/query-state';
import { useLanguage } from '@/hooks/language';
import type { StackRoutes } from '@/hooks/navigation';
import { SERVER_ADDRESS } from '@/services/api/server-address';
import { launchLink, spendLaunchLink } from '@/services/device/launch-link';
import { watchNoticeTaps } from '@/services/device/notifier';
import { holdLink, takePendingLinks } from '@/services/device/pending-link';
import { noteOpenedLink } from '@/services/device/private-links';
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
  // Another language draws every screen anew. The tabs do that for their own, and so keep their place.
  const language = useLanguage();

  const linking: LinkingOptions<StackRoutes> = {
    prefixes: [createURL('/'), 'barbershop://', SERVER_ADDRESS].filter(Boolean),

    config: paths,
    getInitialURL: launchLink,
    getStateFromPath: (path, config) => {
      if (holdsLinks && WORTH_HOLDING.test(path)) void holdLink(path);
      noteOpenedLink(path);
      return getStateFromPath(path.replace(/#.*/, ''), config);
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
      if (links.length > 0 && container.getRootState()?.index)
        container.dispatch(StackActions.popToTop());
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
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children: screen }) => (
          <Suspense
            key={route.name === 'Tabs' ? null : language}
            fallback={<Spinner />}
          >
            {screen}
          </Suspense>
        )}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
