import { type Totals, totalsOf, visitName } from '@barbershop/core/book/terms';
import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { priceWords } from '@/components/shops/service-filter';
import { BarberRow, barbersFor } from '@/components/team/barber-row';
import { AfterPaint } from '@/components/ui/after-paint';
import { Callout } from '@/components/ui/callout';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import type { StackRoutes } from '@/hooks/navigation';
import { idsOf, useServiceChoice } from '@/hooks/service-choice';
import { useTeam } from '@/hooks/team';
import { useTimeChoice } from '@/hooks/time-choice';
import { formatDuration, formatMoney } from '@/services/format';
import { ConfirmBar } from './confirm-bar';
import { useFollowChoice } from './follow-choice';
import { RequestFields } from './request-fields';
import { ServicePicker } from './service-picker';
import { BookingSummary } from './summary';
import { TimePicker } from './time-picker';
import { useRequest } from './use-request';
import { WaitOffer } from './waits';

interface Props {
  shop: Shop;
  services: Service[];
  asked: Pick<StackRoutes['Booking'], 'serviceIds' | 'staffId' | 'startAt'>;
}

export function RequestForm({
  shop,
  services: offered,
  asked,
}: Props): ReactElement {
  const choice = useServiceChoice(offered, asked.serviceIds?.split(','));
  const { services, former } = choice;
  const terms = {
    ...totalsOf(services),
    serviceIds: idsOf(services),
    serviceName: visitName(services),
  };
  const team = useTeam(shop.id);
  const barbers = barbersFor(team.barbers, terms.serviceIds);
  const [wantedId, setWantedId] = useState(asked.staffId);
  const barber = barbers.find(({ id }) => id === wantedId);
  const staffId = team.query.data ? barber?.id : wantedId;
  const time = useTimeChoice({
    shop,
    serviceIds: terms.serviceIds.join(),
    staffId,
    startAt: asked.startAt,
  });
  const request = useRequest(shop, time, { ...terms, staffId });
  const { booking } = request;
  const { slot, locked } = booking;
  const { scrollRef, onSummaryLayout } = useFollowChoice(slot?.startAt);

  if (!request.mayBook || booking.refusedAs === 'contact_shop') {
    return (
      <Page title={t`Book a time`} subtitle={shop.name}>
        <EmptyState icon={Phone} title={t`Please contact the shop to book`} />
        <ContactButtons phone={shop.phone} />
      </Page>
    );
  }

  const isChosen = services.length > 0;
  const inWords = ({ priceCents, durationMin }: Totals): string =>
    t`${formatMoney(priceCents, shop.currency)} for ${formatDuration(durationMin)}`;
  return (
    <Page
      title={t`Book a time`}
      subtitle={shop.name}
      scrollRef={scrollRef}
      footer={
        isChosen && (
          <ConfirmBar
            write={
              former && booking.refusedAs === 'service_changed'
                ? { ...booking, problem: null }
                : booking
            }
            label={t`Confirm booking`}
            price={priceWords(services, shop.currency)}
            onPress={request.submit}
          >
            {former && !booking.unanswered && (
              <Callout
                tone="warning"
                title={t`${terms.serviceName} is now ${inWords(terms)}`}
                message={t`It was ${inWords(former)}. Confirm if that suits you.`}
              />
            )}
          </ConfirmBar>
        )
      }
    >
      <ServicePicker
        shop={shop}
        services={offered}
        choice={choice}
        locked={locked}
        onChange={booking.startOver}
      />
      {isChosen && (
        <AfterPaint>
          <BarberRow
            barbers={barbers}
            value={staffId}
            disabled={locked}
            onChange={(id) => {
              setWantedId(id);
              booking.startOver();
            }}
          />
          {team.hasTeam && barbers.length === 0 ? (
            <Callout
              tone="warning"
              message={t`No one barber does all of these. Book them as separate visits.`}
            />
          ) : (
            <TimePicker
              shop={shop}
              choice={time}
              value={slot}
              locked={locked}
              onChange={booking.startOver}
              whenFull={
                time.date && (
                  <WaitOffer
                    key={time.date}
                    wish={{
                      shopId: shop.id,
                      serviceIds: terms.serviceIds,
                      staffId,
                      date: time.date,
                    }}
                    onSignIn={request.signInFirst}
                  />
                )
              }
            />
          )}
        </AfterPaint>
      )}
      {isChosen && slot && (
        <AfterPaint key={slot.startAt}>
          <BookingSummary
            shop={shop}
            terms={terms}
            barber={barber?.name}
            slot={slot}
            unanswered={booking.unanswered}
            onLayout={onSummaryLayout}
          >
            <RequestFields shop={shop} request={request} />
          </BookingSummary>
        </AfterPaint>
      )}
    </Page>
  );
}
