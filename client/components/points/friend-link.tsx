import type { PointsCard } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/rows';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { shareText } from '@/services/device/share';
import { formatPoints } from './points-words';

/** Shows only at a shop that gives points for it, to a customer with an account. */
export function FriendLink({
  card,
}: {
  card: PointsCard;
}): ReactElement | null {
  const { shopId, shopName, referralPoints } = card;
  const { guestOf } = useProfile();
  const points = formatPoints(referralPoints);
  const issue = useCallMutation('issueReferral', {
    refreshes: [],
    onDone: ({ url }) =>
      shareText(
        t`Try ${shopName}. Book with my link, and we both get ${points}: ${url}`,
      ),
  });
  if (referralPoints === 0 || card.shopClosed || guestOf) return null;
  return (
    <RowCard>
      <MenuRow
        icon={UserRoundPlus}
        label={t`Bring a friend`}
        hint={t`You both get ${points} after their first visit`}
        disabled={issue.busy}
        onPress={() => issue.run({ shopId })}
      />
    </RowCard>
  );
}
