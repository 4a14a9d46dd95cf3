import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import type { GuestNote } from '@/hooks/untold-guests';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { messageNumber, whatsAppNumber } from '@/services/device/contact';
import { dateOf, formatCalendarDate, formatTimeOfDay } from '@/services/format';

export interface Recipient {
  customerId: string;
  name: string;
  phone: string | null;
  isGuest: boolean;
}

export function recipientOf(who: Appointment | Customer): Recipient {
  return 'fullName' in who
    ? {
        customerId: who.id,
        name: who.fullName,
        phone: who.phone,
        isGuest: who.guest,
      }
    : {
        customerId: who.customerId,
        name: who.customerName,
        phone: who.customerPhone,
        isGuest: who.customerGuest,
      };
}

interface Props {
  to: Recipient;
  /** Goes between a greeting and their link. */
  text: string;
  onSent?: () => unknown;
}

/** Opens WhatsApp or SMS on the barber's own phone, with a guest's private link or else the shop's. */
export function MessageButtons({ to, text, onSent }: Props): ReactElement {
  const { id: shopId, url, country } = useOwnShop();
  const { customerId, name, phone } = to;
  const byWhatsApp = useRef(false);

  async function open(link: string): Promise<void> {
    const [firstName = ''] = name.split(' ');
    const message = [t`Hi ${firstName}!`, text, link].join(' ');
    if (
      await (byWhatsApp.current
        ? whatsAppNumber(phone, country, message)
        : messageNumber(phone, message))
    )
      onSent?.();
  }
  const makeLink = useCallMutation('makePrivateLink', {
    refreshes: [],
    onDone: (link) => open(link.url),
  });

  function send(whatsApp: boolean): Promise<unknown> {
    byWhatsApp.current = whatsApp;
    return to.isGuest ? makeLink.run({ shopId, customerId }) : open(url);
  }
  const look = {
    compact: true,
    variant: 'outline',
    disabled: makeLink.busy,
    style: styles.half,
  } as const;
  return (
    <Row gap="sm">
      <Button
        {...look}
        icon={MessageCircle}
        label={t`WhatsApp`}
        spokenLabel={t`WhatsApp to ${name}`}
        onPress={() => send(true)}
      />
      <Button
        {...look}
        icon={MessageSquare}
        label={t`SMS`}
        spokenLabel={t`SMS to ${name}`}
        onPress={() => send(false)}
      />
    </Row>
  );
}

function textOf({ news, visit }: GuestNote): string {
  const { serviceName: service, shopName: shop } = visit;
  const day = formatCalendarDate(dateOf(visit.startAt, visit.shopOffsetMin));
  const time = formatTimeOfDay(visit.startAt, visit.shopOffsetMin);
  const when = visit.shopHasTeam
    ? t`${day} at ${time}, with ${visit.staffName}`
    : t`${day} at ${time}`;
  return {
    confirmed: t`${shop} confirmed your ${service} on ${when}.`,
    moved: t`${shop} moved your ${service} to ${when}.`,
    changed: t`Your appointment at ${shop} on ${when} is now ${service}.`,
    handed_over: t`Another barber will do your ${service} at ${shop} on ${when}.`,
    cancelled: t`${shop} cancelled your ${service} on ${when}.`,
    repeated: t`${shop} booked your regular visits. The next is on ${when}.`,
    reminder: t`A reminder of your ${service} at ${shop} on ${when}.`,
  }[news];
}

export function GuestMessage({
  isSent,
  onSent,
  ...untold
}: GuestNote & { isSent?: boolean; onSent: () => unknown }): ReactElement {
  const text = textOf(untold);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column grow>
          <Text variant="strong">{untold.visit.customerName}</Text>
        </Column>
        {isSent && <Badge tone="success" icon={Check} label={t`Sent`} />}
      </Row>
      <Text variant="small">{text}</Text>
      <MessageButtons
        to={recipientOf(untold.visit)}
        text={text}
        onSent={onSent}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
