import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { RouteProps } from '@/hooks/navigation';
import { useSession, type SignOutReason } from '@/hooks/session';
import { heldLink } from '@/services/pending-link';
import { GRADIENTS, ON_GRADIENT } from '@/theme';
import { styles } from './welcome-styles';

const PROMISES = [
  { icon: CalendarCheck, text: 'Book a free time in a few taps' },
  { icon: MapPin, text: 'Find your barber, or a new one nearby' },
  { icon: Gift, text: 'Earn points with every visit' },
];

const FAREWELLS: Partial<Record<SignOutReason, string>> = {
  expired: 'Your sign-in has expired. Please sign in again.',
  unreachable: 'The server could not be reached, so you were signed out.',
  deleted: 'Your account has been deleted.',
};

export function Welcome({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const session = useSession();
  const focused = useIsFocused();
  const roomy = useWindowDimensions().height > 700;
  const [invited, setInvited] = useState(false);
  useEffect(
    () =>
      void heldLink().then((path) =>
        setInvited(Boolean(path?.includes('invite/'))),
      ),
    [],
  );
  const farewell =
    session.state === 'signedOut' &&
    session.reason &&
    FAREWELLS[session.reason];

  return (
    <LinearGradient role="main" colors={GRADIENTS.hero} style={styles.fill}>
      {focused && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.hero}>
            <Image
              source={require('@/assets/mark.png')}
              aria-hidden
              style={roomy ? styles.mark : styles.smallMark}
            />
            <Column gap="sm">
              <Text
                variant="display"
                centered
                style={[styles.strong, roomy && styles.name]}
              >
                Barbershop Booking
              </Text>
              <Text centered style={styles.soft}>
                One appointment book for barbers and their customers.
              </Text>
            </Column>
            <Column gap="md" style={styles.promises}>
              {PROMISES.map(({ icon: Icon, text }) => (
                <Row key={text}>
                  <View style={styles.disc}>
                    <Icon size={18} color={ON_GRADIENT.strong} />
                  </View>
                  <Text variant="label" style={styles.soft}>
                    {text}
                  </Text>
                </Row>
              ))}
            </Column>
          </View>
          <Column gap="md">
            {farewell && <Callout tone="neutral" message={farewell} />}
            {invited && (
              <Callout message="Your barber has invited you. Create an account or sign in to accept." />
            )}
            <Button
              variant="onGradient"
              label="Create account"
              onPress={() => navigation.navigate('SignUp')}
            />
            <Touchable
              onPress={() => navigation.navigate('SignIn')}
              style={styles.signIn}
            >
              <Text variant="strong" centered style={styles.strong}>
                Sign in
              </Text>
            </Touchable>
          </Column>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}
