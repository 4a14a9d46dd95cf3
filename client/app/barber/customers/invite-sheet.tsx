import type { Customer } from '@barbershop/core/contract/customers';
import type { Invite } from '@barbershop/core/contract/invites';
import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { copyText } from '@/services/device/clipboard';
import { shareText } from '@/services/device/share';
import { formatDay } from '@/services/format';
import { useStyles } from './invite-sheet-styles';

interface Props {
  invite: Invite;
  /** Whose personal code this is. */
  guest?: Customer;
  /** Whose chair it hands over. */
  barber?: StaffMember;
  onClose: () => void;
}

export function InviteSheet({
  invite,
  guest,
  barber,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { name } = useOwnShop();
  const { code, url } = invite;
  const lastDay = formatDay(invite.expiresAt, 'long');
  const [title, offer, explanation] = barber
    ? [
        t`Team code`,
        t`Join the team of ${name}`,
        t`Give this to ${barber.name} only. It works once, and opens your agenda and your customers to the account that enters it.`,
      ]
    : guest
      ? [
          t`Personal code`,
          t`Keep your visits and points at ${name}, and book online`,
          t`Give this to ${guest.fullName} only. It works once, and hands their history and points to the account that enters it.`,
        ]
      : [
          t`Invite customers`,
          t`Book your next visit to ${name} online`,
          t`Any number of people can use this code. It puts them on your list, and you on their home screen.`,
        ];
  const message = [
    `${offer}: ${url}`,
    t`Or enter the code ${code} in Barbershop Booking. It expires on ${lastDay}.`,
  ].join('\n');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            icon={Share2}
            label={t`Share code and link`}
            onPress={() => shareText(message)}
          />
          <Button
            variant="outline"
            icon={Copy}
            label={t`Copy code`}
            onPress={() => copyText(code, t`Code copied`)}
          />
        </>
      }
    >
      <Text>{explanation}</Text>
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
        <Text variant="caption" centered>{t`Expires on ${lastDay}`}</Text>
      </View>
    </Sheet>
  );
}
