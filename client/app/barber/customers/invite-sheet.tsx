import type { Customer } from '@barbershop/core/contract/customers';
import type { Invite } from '@barbershop/core/contract/invites';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useOwnShop } from '@/hooks/own-shop';
import { copyText } from '@/services/clipboard';
import { formatDay } from '@/services/format';
import { shareText } from '@/services/share';
import { useStyles } from './invite-sheet-styles';

interface Props {
  invite: Invite;
  /** Whose personal code this is. */
  guest?: Customer;
  onClose: () => void;
}

export function InviteSheet({ invite, guest, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { name } = useOwnShop();
  const { code, url } = invite;
  const lastDay = formatDay(invite.expiresAt, 'long');
  const offer = guest
    ? `Keep your visits and points at ${name}, and book online`
    : `Book your next visit to ${name} online`;
  const message = `${offer}: ${url}\nOr enter the code ${code} in Barbershop Booking. It expires on ${lastDay}.`;

  return (
    <Sheet
      title={guest ? 'Personal code' : 'Invite customers'}
      onClose={onClose}
      footer={
        <>
          <Button
            icon={Share2}
            label="Share code and link"
            onPress={() => shareText(message)}
          />
          <Button
            variant="outline"
            icon={Copy}
            label="Copy code"
            onPress={() => copyText(code, 'Code copied')}
          />
        </>
      }
    >
      <Text>
        {guest
          ? `Give this to ${guest.fullName} only. It works once, and hands their history and points to the account that enters it.`
          : 'Any number of people can use this code. It puts them on your list, and you on their home screen.'}
      </Text>
      <View style={styles.ticket}>
        <Text
          variant="strong"
          color="accent"
          centered
          selectable
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {`${code.slice(0, 4)}-${code.slice(4)}`}
        </Text>
        <Text variant="small" color="body" centered selectable>
          {url}
        </Text>
        <Text variant="caption" centered>
          Expires on {lastDay}
        </Text>
      </View>
    </Sheet>
  );
}
