import {
  followingTotals,
  serviceIdsOf,
  snapshotsOf,
} from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { pushedBy, timesOf } from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import {
  type Clean,
  schemaFor,
  type Typed,
  type Who,
} from '@/app/barber/book/booking-form';
import { OwnTermsFields } from '@/app/barber/book/own-terms';
import { WhoSection } from '@/app/barber/book/who-section';
import type { VisitSheetProps } from '@/app/common/appointment/cancel-sheet';
import { ServiceChips } from '@/components/shops/service-chips';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { BOOKING_NOTE_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useWeekAppointments } from '@/hooks/agenda';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { dateOf, formatDuration } from '@/services/format';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';

export function EditSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const { id: appointmentId, shopId, currency, durationMin } = appointment;
  const heldIds = serviceIdsOf(appointment);
  const listed =
    useCall('listServices', { shopId }, { background: true }).data?.items ?? [];
  const services = listed.filter(
    ({ id, active }) => active || heldIds.includes(id),
  );
  const [serviceIds, setServiceIds] = useState<string[]>();
  const [who, setWho] = useState<Who>(null);
  const [inTheWay, setInTheWay] = useState(false);
  const form = useEditForm<Typed, Clean>(schemaFor(who, currency), {
    durationMin: '',
    priceCents: '',
    note: appointment.note ?? '',
  });

  const offered = services.map((service) => ({
    ...service,
    serviceId: service.id,
  }));
  const usual = followingTotals(
    appointment,
    snapshotsOf(serviceIds ?? heldIds, offered, appointment.services) ??
      appointment.services,
  );

  const week = useWeekAppointments(dateOf(appointment.startAt)).data?.items;
  // As they were before the save, which a refresh may overtake.
  const [later, setLater] = useState<Appointment[]>([]);
  const edit = useCallMutation('editAppointment', {
    form,
    onRefused: ({ code }) => {
      setInTheWay(code === 'slot_taken');
      return code === 'slot_taken';
    },
    onDone: (edited) => {
      onClose();
      const replaced = edited.customerId !== appointment.customerId;
      if (replaced) noteForGuests('cancelled', [appointment]);
      if (replaced || serviceIds)
        noteForGuests(replaced ? 'confirmed' : 'changed', [edited]);
      noteForGuests(
        'moved',
        pushedBy(Date.parse(edited.endAt), later).map(({ visit, to }) => ({
          ...visit,
          ...timesOf(to),
        })),
      );
      toast.success(t`Appointment saved`);
    },
  });

  function save(more?: { push?: true; durationMin?: number }): Promise<void> {
    setLater(
      week?.filter(
        (other) =>
          more?.push &&
          other.staffId === appointment.staffId &&
          isLive(other.status) &&
          other.startAt > appointment.startAt,
      ) ?? [],
    );
    return form.handleEdits((edits) =>
      edit.run({
        ...edits,
        ...(who === 'guest' ? { guest: form.getValues('guest') } : who),
        appointmentId,
        serviceIds,
        ...more,
      }),
    )();
  }

  return (
    <Sheet
      tall
      title={t`Edit appointment`}
      onClose={onClose}
      dirty={form.formState.isDirty || Boolean(serviceIds ?? who)}
      footer={
        <>
          {inTheWay && (
            <Callout
              tone="warning"
              title={t`The next visit is in the way`}
              message={t`Nothing has been changed.`}
            >
              <Row wrap gap="sm">
                <Button
                  compact
                  variant="outline"
                  label={t`Keep it at ${formatDuration(durationMin)}`}
                  onPress={() => save({ durationMin })}
                />
                <Button
                  compact
                  variant="outline"
                  label={t`Push the next`}
                  onPress={() => save({ push: true })}
                />
              </Row>
            </Callout>
          )}
          <WriteButton write={edit} label={t`Save`} onPress={() => save()} />
        </>
      }
    >
      <ServiceChips
        adding
        services={services}
        value={serviceIds ?? heldIds}
        onChange={setServiceIds}
      />
      <OwnTermsFields control={form.control} usual={usual} />
      <FormField control={form.control} name="note" {...BOOKING_NOTE_FIELD} />
      <WhoSection
        optional
        title={t`Give it to someone else`}
        {...{ who, form }}
        onChange={setWho}
      />
    </Sheet>
  );
}
