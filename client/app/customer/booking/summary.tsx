import type { Totals } from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Shop } from '@barbershop/core/contract/shops';
import type { BookingWarning, Slot } from '@barbershop/core/contract/slots';
import { cutoffOf } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { PointsEarnedHint } from '@/components/points/points-earned-hint';
import { Callout } from '@/components/ui/callout';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCall } from '@/hooks/use-call';
import { formatDayAndTime } from '@/services/format';
import { VisitCard } from './visit-card';

function warningWords(): Record<BookingWarning, string> {
  return {
    overlaps_own: t`You already have another appointment at this time.`,
    inside_cutoff: t`This starts so soon that you will not be able to cancel or move it in the app.`,
    outside_hours: t`The shop is usually closed at this time.`,
  };
}

interface Props {
  shop: Shop;
  terms: Totals & { serviceIds: string[]; serviceName: string };
  barber: string | undefined;
  slot: Slot;
  moving?: Appointment;
  /** Once sent, the booking could be found to overlap itself. */
  unanswered: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
}
function whatHappensNext(isConfirmedAtOnce: boolean, moving: boolean): string {
  if (isConfirmedAtOnce) return t`This time is confirmed at once.`;
  return moving
    ? t`It becomes a request again: the time is held for you until the shop answers.`
    : t`This is a request: the time is held for you until the shop answers.`;
}

export function BookingSummary({
  shop,
  terms,
  barber,
  slot,
  moving,
  unanswered,
  onLayout,
  children,
}: Props): ReactElement {
  const { startAt } = slot;

  const found = useCall(
    'listBookingWarnings',
    {
      shopId: shop.id,
      serviceIds: terms.serviceIds,
      appointmentId: moving?.id,
      startAt,
    },
    { background: true },
  );
  const warnings = (found.data?.items ?? []).filter(
    (warning) => !(unanswered && warning === 'overlaps_own'),
  );
  const { cancelCutoffHours } = moving ?? shop;
  const cutoff = formatDayAndTime(cutoffOf({ startAt, cancelCutoffHours }));

  return (
    <Column gap="md" onLayout={onLayout}>
      <Text variant="section">{t`Summary`}</Text>
      {warnings.map((warning) => (
        <Callout
          key={warning}
          tone="warning"
          message={warningWords()[warning]}
        />
      ))}
      <VisitCard
        barber={barber}
        visit={{
          ...terms,
          ...slot,
          currency: shop.currency,
          shopName: shop.name,
          shopAddress: shop.address,
        }}
      >
        <PointsEarnedHint
          points={terms.points}
          balance={shop.balance}
          threshold={shop.pointsRewardThreshold}
        />
      </VisitCard>
      <Text variant="small">
        {[
          whatHappensNext(shop.confirmsAtOnce, moving !== undefined),
          !warnings.includes('inside_cutoff') &&
            t`You can cancel or move it until ${cutoff}.`,
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {children}
    </Column>
  );
}
