import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL, getInitialURL } from 'expo-linking';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { StackRoutes } from '@/hooks/navigation';
import { holdLink, takeHeldLink } from '@/services/pending-link';
import { useTheme } from '@/theme';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** The address of each screen, and the screen that lies under one opened by a link. */
export type Paths = NonNullable<LinkingOptions<StackRoutes>['config']>;

const WORTH_HOLDING = /^\/?(invite|shops|appointments)\/./;
const TITLE = { formatter: () => 'Barbershop Booking' };

/** A phone reports its launch link for as long as it runs, and only the first layout should follow it. */
let launchLinkFollowed = false;
function launchLink(): Promise<string | null> | null {
  if (launchLinkFollowed) return null;
  launchLinkFollowed = true;
  return getInitialURL();
}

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
  const linking = useMemo<LinkingOptions<StackRoutes>>(
    () => ({
      prefixes: [createURL('/'), 'barbershop://'],
      config: paths,
      getInitialURL: launchLink,
      getStateFromPath: (path, config) => {
        if (holdsLinks && WORTH_HOLDING.test(path)) void holdLink(path);
        return getStateFromPath(path, config);
      },
    }),
    [paths, holdsLinks],
  );
  const theme = useMemo(
    () => ({
      ...(dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.strong,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );

  async function followHeldLink(): Promise<void> {
    const path = await takeHeldLink();
    const state = path && getStateFromPath(path, paths);
    const action =
      state &&
      getActionFromState(
        state,
        paths as Parameters<typeof getActionFromState>[1],
      );
    if (action) container.dispatch(action);
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={TITLE}
      onReady={holdsLinks ? undefined : followHeldLink}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
