import type { InputOf } from '@barbershop/core/contract';
import type { Wait } from '@barbershop/core/contract/waitlist';
import { t } from '@lingui/core/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Card, RowCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useViewerAt } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatCalendarDate } from '@/services/format';
import { PARTS_OF_DAY, startRangeWords } from '@/services/format/hours-text';

/** The dates that the customer waits for, each with the way to stop. */
export function MyWaits({
  only = () => true,
}: {
  only?: (wait: Wait) => boolean;
}): ReactElement | null {
  const waits = useCall(
    'listWaits',
    {},
    { background: true },
  ).data?.items.filter(only);
  const leave = useCallMutation('leaveWaitlist');
  if (!waits?.length) return null;
  return (
    <RowCard>
      {waits.map((wait) => (
        <InfoRow
          key={wait.id}
          icon={BellRing}
          label={t`On the waitlist`}
          trailing={
            <IconButton
              variant="plain"
              icon={X}
              label={t`Stop waiting`}
              disabled={leave.busy}
              onPress={() => leave.run({ waitId: wait.id })}
            />
          }
        >
          <Text color="strong">{`${formatCalendarDate(wait.date)} · ${startRangeWords(wait)}`}</Text>
          <Text variant="small">{`${wait.serviceName} · ${wait.shopName}`}</Text>
        </InfoRow>
      ))}
    </RowCard>
  );
}

interface Props {
  wish: InputOf<'joinWaitlist'>;
  onSignIn: () => unknown;
}

export function WaitOffer({ wish, onSignIn }: Props): ReactElement {
  const viewer = useViewerAt(wish.shopId);
  const waits = useCall('listWaits', viewer && {}, { background: true }).data;
  const [hours, setHours] = useState(PARTS_OF_DAY[0]);
  const join = useCallMutation('joinWaitlist', { inline: true });
  const isThisOne = ({ shopId, date }: Wait): boolean =>
    shopId === wish.shopId && date === wish.date;
  if (waits?.items.some(isThisOne)) return <MyWaits only={isThisOne} />;
  return (
    <Card>
      {viewer && (
        <ChoiceChips
          label={t`When would suit you?`}
          options={PARTS_OF_DAY}
          value={hours}
          nameOf={startRangeWords}
          onChange={setHours}
        />
      )}
      <WriteButton
        write={join}
        compact
        variant="secondary"
        icon={BellRing}
        label={t`Tell me if a time comes free`}
        onPress={viewer ? () => join.run({ ...wish, ...hours }) : onSignIn}
      />
    </Card>
  );
}
