import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import type { BookingWarning, Slot } from '@barbershop/core/contract/slots';
import { cutoffOf } from '@barbershop/core/status';
import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Callout } from '@/components/callout';
import { PointsEarnedHint } from '@/components/points/points-earned-hint';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useCall } from '@/hooks/use-call';
import { formatDayAndTime } from '@/services/format';
import { VisitCard } from './visit-card';

const WARNINGS: Record<BookingWarning, string> = {
  overlaps_own: 'You already have another appointment at this time.',
  inside_cutoff:
    'This starts so soon that you will not be able to cancel or move it in the app.',
  outside_hours: 'The shop is usually closed at this time.',
};

interface Props {
  shop: Shop;
  service: Omit<Service, 'active'>;
  slot: Slot;
  moving?: Appointment;
  /** Once sent, the booking could be found to overlap itself. */
  unanswered: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
}

function whatHappensNext(shop: Shop, moving: boolean): string {
  if (shop.autoConfirm) return 'This time is confirmed at once.';
  const becomes = moving ? 'It becomes a request again' : 'This is a request';
  return `${becomes}: the time is held for you until ${shop.barberName} answers.`;
}

export function BookingSummary({
  shop,
  service,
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
      serviceId: service.id,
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
      <Text variant="section">Summary</Text>
      {warnings.map((warning) => (
        <Callout key={warning} tone="warning" message={WARNINGS[warning]} />
      ))}
      <VisitCard
        visit={{
          ...slot,
          serviceName: service.name,
          durationMin: service.durationMin,
          priceCents: service.priceCents,
          currency: shop.currency,
          shopName: shop.name,
          shopAddress: shop.address,
        }}
      >
        <PointsEarnedHint
          points={service.points}
          balance={shop.balance}
          threshold={shop.pointsRewardThreshold}
        />
      </VisitCard>
      <Text variant="small">
        {whatHappensNext(shop, moving !== undefined)}
        {!warnings.includes('inside_cutoff') &&
          ` You can cancel or move it until ${cutoff}.`}
      </Text>
      {children}
    </Column>
  );
}
