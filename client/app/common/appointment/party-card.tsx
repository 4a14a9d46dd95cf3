import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { PhoneNumber } from '@/components/ui/phone-number';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { callNumber, messageNumber } from '@/services/device/contact';
import { counted } from '@/services/format/counts';
import { useTheme } from '@/theme';
import { useStyles } from './appointment-styles';

interface Party {
  name: string;
  about: string;
  photoUrl: string | null;
  phone: string | null;
  country: string;
  square?: boolean;
  /** Left out for a deleted customer or a closed shop. */
  onOpen?: () => void;
}

function PartyCard({
  about,
  phone,
  country,
  onOpen,
  ...pictured
}: Party): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name } = pictured;
  const identity = (
    <>
      <Avatar {...pictured} />
      <Column grow>
        <Text variant="strong">{name}</Text>
        {Boolean(about) && <Text variant="small">{about}</Text>}
      </Column>
    </>
  );
  return (
    <RowCard>
      {onOpen ? (
        <Touchable
          aria-label={t`Open ${name}, ${about}`}
          onPress={onOpen}
          style={styles.party}
        >
          {identity}
          <ChevronRight size={20} color={colors.muted} />
        </Touchable>
      ) : (
        <View style={styles.party}>{identity}</View>
      )}
      {phone && (
        <Row gap="sm" style={styles.contact}>
          <Column grow>
            <Text selectable>
              <PhoneNumber {...{ phone, country }} />
            </Text>
          </Column>
          <IconButton
            variant="secondary"
            icon={Phone}
            label={t`Call ${name}`}
            onPress={() => callNumber(phone)}
          />
          <IconButton
            variant="secondary"
            icon={MessageCircle}
            label={t`Message ${name}`}
            onPress={() => messageNumber(phone)}
          />
        </Row>
      )}
    </RowCard>
  );
}

/** "4 visits · 1 no-show", which is what a barber weighs a request by. */
export function trackRecord({
  customerVisits,
  customerNoShows,
}: Appointment): string {
  if (customerVisits + customerNoShows === 0) return t`First visit`;
  return `${counted.visits(customerVisits)} · ${counted.noShows(customerNoShows)}`;
}

export function CustomerParty({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  const { customerId, customerGone } = appointment;
  return (
    <PartyCard
      name={appointment.customerName}
      about={trackRecord(appointment)}
      photoUrl={appointment.customerPhotoUrl}
      phone={appointment.customerPhone}
      country={appointment.shopCountry}
      onOpen={
        customerGone
          ? undefined
          : () => navigation.navigate('CustomerDetail', { customerId })
      }
    />
  );
}

export function ShopParty({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  const { shopId, shopClosed } = appointment;
  return (
    <PartyCard
      square
      name={appointment.shopName}
      about={appointment.shopAddress}
      photoUrl={appointment.shopPhotoUrl}
      phone={appointment.shopPhone}
      country={appointment.shopCountry}
      onOpen={
        shopClosed
          ? undefined
          : () => navigation.navigate('ShopPage', { shopId })
      }
    />
  );
}
