import { nameOfLanguage } from '@barbershop/core/language/languages';
import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { LanguageSheet } from '@/components/ui/language-sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/language';
import type { RouteProps } from '@/hooks/navigation';
import {
  endSession,
  resumeSession,
  type SignOutReason,
  useSession,
} from '@/hooks/session';
import { GRADIENTS, ON_GRADIENT } from '@/theme';
import { styles } from './welcome-styles';

function promises(): { icon: LucideIcon; text: string }[] {
  return [
    { icon: CalendarCheck, text: t`Book a free time in a few taps` },
    { icon: MapPin, text: t`Find your barber, or a new one nearby` },
    { icon: Gift, text: t`Earn points with every visit` },
  ];
}

function farewells(): Partial<Record<SignOutReason, string>> {
  return {
    expired: t`Your sign-in has expired. Please sign in again.`,
    unreachable: t`The server could not be reached, so you were signed out.`,
    deleted: t`Your account has been deleted.`,
  };
}

function guestFarewells(): ReturnType<typeof farewells> {
  return {
    expired: t`This link no longer works. Ask your barber for a new one.`,
    deleted: t`Your details have been erased.`,
  };
}

function QuietButton({
  label,
  onPress,
  bare,
}: Pick<ButtonProps, 'label' | 'onPress'> & { bare?: boolean }): ReactElement {
  return (
    <Touchable onPress={onPress} style={bare ? styles.bare : styles.signIn}>
      <Text variant={bare ? 'label' : 'strong'} centered style={styles.strong}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Welcome({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const session = useSession();
  const focused = useIsFocused();
  const roomy = useWindowDimensions().height > 700;
  const language = useLanguage();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const { reason, was } = session.state === 'signedOut' ? session : {};
  const farewell =
    reason &&
    ((was?.guestOf && guestFarewells()[reason]) || farewells()[reason]);
  const remembered = reason === 'unreachable' ? was?.fullName : undefined;
  const shopId = reason === 'expired' ? was?.guestOf : null;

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
              <Text
                centered
                style={styles.soft}
              >{t`One appointment book for barbers and their customers.`}</Text>
            </Column>
            <Column gap="md" style={styles.promises}>
              {!farewell &&
                promises().map(({ icon: Icon, text }) => (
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
            {remembered !== undefined && (
              <>
                <Text
                  variant="small"
                  centered
                  style={styles.soft}
                >{t`This device remembers your account.`}</Text>
                <Button
                  label={t`Continue as ${remembered}`}
                  onPress={resumeSession}
                />
                <QuietButton
                  bare
                  label={t`Forget this account`}
                  onPress={() => endSession('chosen')}
                />
              </>
            )}
            {shopId && (
              <Button
                label={t`The shop’s page`}
                onPress={() => navigation.navigate('ShopPage', { shopId })}
              />
            )}
            <Button
              variant="onGradient"
              label={t`Create account`}
              onPress={() => navigation.navigate('SignUp')}
            />
            <QuietButton
              label={t`Sign in`}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Row wrap gap="xs" style={styles.more}>
              <QuietButton
                bare
                label={t`Find a barber`}
                onPress={() => navigation.navigate('FindBarber')}
              />
              <QuietButton
                bare
                label={nameOfLanguage(language)}
                onPress={() => setChoosingLanguage(true)}
              />
            </Row>
          </Column>
          {choosingLanguage && (
            <LanguageSheet onClose={() => setChoosingLanguage(false)} />
          )}
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}
