import type { Profile } from '@barbershop/core/contract/accounts';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { lazy, type ReactElement, Suspense, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ui/confirm-dialog';
import { CrashBoundary } from '@/components/ui/crash-boundary';
import { Spinner } from '@/components/ui/query-state';
import { ToastHost } from '@/components/ui/toast-host';
import { useConnectionWatch } from '@/hooks/connection';
import { useFindingOut } from '@/hooks/lost-answers';
import { useNotices } from '@/hooks/notices';
import { queryClient } from '@/hooks/query-client';
import {
  restoreSession,
  sessionToken,
  suspendSession,
  useSession,
} from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { dropFirstSight } from '@/services/device/address-bar';
import { restoreLanguage } from '@/services/device/language';
import { AccentRole, FONT_FILES, Scheme, useTheme } from '@/theme';
import { NewcomerLayout, SignedOutLayout } from './auth/layout';
import { lazyScreen } from './lazy-screen';

void SplashScreen.preventAutoHideAsync();

const ROLE_LAYOUTS = {
  barber: lazy(() => import('./barber/layout')),
  customer: lazyScreen(() => import('./customer/layout'), 'CustomerLayout'),
  guest: lazyScreen(() => import('./visitor/layout'), 'GuestLayout'),
};

function SignedIn({ profile }: { profile: Profile }): ReactElement {
  useCall('readProfile', {}, { background: true });
  useNotices(profile);
  const Layout = profile.role
    ? ROLE_LAYOUTS[profile.guestOf ? 'guest' : profile.role]
    : NewcomerLayout;
  return (
    <Suspense fallback={<Spinner />}>
      <Layout />
    </Suspense>
  );
}

function Shell(): ReactElement {
  const { colors } = useTheme();
  const session = useSession();
  const [fontsReady, fontFailure] = useFonts(FONT_FILES);
  useConnectionWatch();
  useFindingOut();
  useEffect(() => {
    void restoreLanguage().then(restoreSession);
    return suspendSession;
  }, []);
  const profile = session.state === 'signedIn' ? session.profile : null;
  const ready =
    session.state !== 'restoring' && (fontsReady || fontFailure !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  const hasShopPages = !profile || profile.role === 'customer';
  useEffect(() => {
    if (!hasShopPages) dropFirstSight();
  }, [hasShopPages]);

  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
      <QueryClientProvider client={queryClient}>
        <AccentRole value={profile?.role ?? 'customer'}>
          <StatusBar style="auto" />
          <View style={{ flex: 1, justifyContent: 'center' }}>
            <CrashBoundary>
              {ready &&
                (profile ? (
                  <SignedIn key={sessionToken()} profile={profile} />
                ) : (
                  <SignedOutLayout />
                ))}
            </CrashBoundary>
          </View>
          <ConfirmHost />
          <ToastHost />
        </AccentRole>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

export function App(): ReactElement {
  return (
    <Scheme value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Shell />
    </Scheme>
  );
}
