import { appointmentNote } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { AfterPaint } from '@/components/after-paint';
import { Callout } from '@/components/callout';
import { useDiscardGuard } from '@/components/discard-guard';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { useAppNavigation } from '@/hooks/navigation';
import { useServiceChoice } from '@/hooks/service-choice';
import { useSlotWrite } from '@/hooks/slot-write';
import { useTimeChoice } from '@/hooks/time-choice';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { formatDuration, formatMoney } from '@/services/format';
import { ConfirmBar } from './confirm-bar';
import { useFollowChoice } from './follow-choice';
import { ServicePicker } from './service-picker';
import { BookingSummary } from './summary';
import { TimePicker } from './time-picker';

const noteForm = z.object({ note: appointmentNote });

interface Props {
  shop: Shop;
  services: Service[];
  serviceId?: string;
  startAt?: string;
}

export function RequestForm({
  shop,
  services,
  serviceId,
  startAt,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const serviceChoice = useServiceChoice(services, serviceId);
  const { service, former } = serviceChoice;
  const time = useTimeChoice({ shop, serviceId: service?.id, startAt });
  const form = useCheckedForm(noteForm, { note: '' });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const booking = useSlotWrite('requestAppointment', time, ({ id }) => {
    allowLeaving();
    navigation.replace('Booked', { appointmentId: id });
  });
  const { slot } = booking;
  const { scrollRef, onSummaryLayout } = useFollowChoice(slot?.startAt);

  function request({ note }: z.output<typeof noteForm>): void {
    if (!service || !slot) return;
    booking.send({
      serviceId: service.id,
      startAt: slot.startAt,
      note,
      expectedPriceCents: service.priceCents,
      expectedDurationMin: service.durationMin,
    });
  }

  const termsOf = ({ priceCents, durationMin }: Service): string =>
    `${formatMoney(priceCents, shop.currency)} for ${formatDuration(durationMin)}`;

  return (
    <Page
      title="Book a time"
      subtitle={shop.name}
      scrollRef={scrollRef}
      footer={
        service && (
          <ConfirmBar
            write={
              former && booking.refusedAs === 'service_changed'
                ? { ...booking, problem: null }
                : booking
            }
            label="Confirm booking"
            price={formatMoney(service.priceCents, shop.currency)}
            onPress={form.handleSubmit(request)}
          >
            {former && !booking.unanswered && (
              <Callout
                tone="warning"
                title={`${service.name} is now ${termsOf(service)}`}
                message={`It was ${termsOf(former)}. Confirm if that suits you.`}
              />
            )}
          </ConfirmBar>
        )
      }
    >
      <ServicePicker
        shop={shop}
        services={services}
        choice={serviceChoice}
        onChange={booking.startOver}
      />
      {service && (
        <AfterPaint>
          <TimePicker
            shop={shop}
            choice={time}
            value={slot}
            onChange={booking.startOver}
          />
        </AfterPaint>
      )}
      {service && slot && (
        <AfterPaint key={slot.startAt}>
          <BookingSummary
            shop={shop}
            service={service}
            slot={slot}
            unanswered={booking.unanswered}
            onLayout={onSummaryLayout}
          >
            <FormField
              control={form.control}
              name="note"
              label="Note for your barber (optional)"
              placeholder="Anything they should know"
              icon={MessageSquareText}
              multiline
              readOnly={booking.unanswered}
            />
          </BookingSummary>
        </AfterPaint>
      )}
    </Page>
  );
}
