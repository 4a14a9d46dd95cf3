import { t } from '@lingui/core/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  callNumber,
  messageNumber,
  whatsAppNumber,
} from '@/services/device/contact';
import { Button } from './button';
import { Row } from './stack';

interface Props {
  phone: string | null;
  /** The shop's. It adds WhatsApp, as an international number does. */
  country?: string | null;
}

/** Shows nothing where there is no phone. */
export function ContactButtons({ phone, country }: Props): ReactElement | null {
  if (!phone) return null;
  const look = {
    compact: true,
    variant: 'outline',
    style: styles.button,
  } as const;
  return (
    <Row gap="sm" wrap>
      <Button
        {...look}
        icon={Phone}
        label={t`Call`}
        onPress={() => callNumber(phone)}
      />
      <Button
        {...look}
        icon={MessageSquare}
        label={t`Message`}
        onPress={() => messageNumber(phone)}
      />
      {(Boolean(country) || phone.startsWith('+')) && (
        <Button
          {...look}
          icon={MessageCircle}
          label={t`WhatsApp`}
          onPress={() => whatsAppNumber(phone, country)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
