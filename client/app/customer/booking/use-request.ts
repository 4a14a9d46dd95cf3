import type { Totals } from '@barbershop/core/book/terms';
import { appointmentNote } from '@barbershop/core/contract/appointments';
import { phone } from '@barbershop/core/contract/fields';
import type { Shop } from '@barbershop/core/contract/shops';
import { visitorDetails } from '@barbershop/core/contract/visitors';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { callServer } from '@/hooks/call-server';
import { useHeldInvite } from '@/hooks/held-invite';
import { useAppNavigation } from '@/hooks/navigation';
import { useViewerAt } from '@/hooks/session';
import { type SlotWrite, useSlotWrite } from '@/hooks/slot-write';
import type { TimeChoice } from '@/hooks/time-choice';
import { useCheckedForm } from '@/hooks/use-checked-form';
import {
  holdLink,
  openAfterSignIn,
  takePendingLinks,
} from '@/services/device/pending-link';
import { openedToken } from '@/services/device/private-links';
import { toast } from '@/services/toast';

const visitorForm = visitorDetails.extend({ note: appointmentNote });
const memberForm = visitorForm.extend({ fullName: z.string(), phone });

type Typed = z.input<typeof memberForm>;
type Clean = z.output<typeof memberForm>;
type Wanted = Totals & { serviceIds: string[]; staffId: string | undefined };

export interface BookingRequest {
  booking: SlotWrite<'requestAppointment' | 'bookAsVisitor'>;
  form: UseFormReturn<Typed, unknown, Clean>;
  mayBook: boolean;
  wantsReward: boolean;
  setWantsReward: (wanted: boolean) => void;
  submit: () => unknown;
  /** Leads to signing in, and back to what is chosen now. */
  signInFirst: () => unknown;
}

/** Sends a booking as whoever is looking: an account, a guest, or a visitor who then becomes one. */
export function useRequest(
  shop: Shop,
  time: TimeChoice,
  wanted: Wanted,
): BookingRequest {
  const navigation = useAppNavigation();
  const viewer = useViewerAt(shop.id);
  const held = useHeldInvite();
  const invite =
    held?.id === shop.id && ['shop', 'friend'].includes(held.inviteKind)
      ? held
      : undefined;
  const [wantsReward, setWantsReward] = useState(false);
  const form = useCheckedForm<Typed, Clean>(viewer ? memberForm : visitorForm, {
    fullName: '',
    phone: '',
    email: '',
    note: '',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { serviceIds, staffId } = wanted;

  const booking = useSlotWrite(
    viewer ? 'requestAppointment' : 'bookAsVisitor',
    time,
    (booked) => {
      allowLeaving();
      if (!('token' in booked))
        return navigation.replace('Booked', { appointmentId: booked.id });
      openedToken.set(booked.token);
      return takePendingLinks().then(() => {
        openAfterSignIn(`/booked/${booked.appointment.id}`);
        navigation.replace('PrivateLink');
      });
    },
  );

  function send({ note, ...details }: Clean): void {
    if (!booking.slot) return;
    const visit = {
      serviceIds,
      staffId,
      note,
      startAt: booking.slot.startAt,
      expectedPriceCents: wanted.priceCents,
      expectedDurationMin: wanted.durationMin,
    };
    if (!viewer)
      return booking.send({
        ...visit,
        ...details,
        shopId: shop.id,
        inviteCode: invite?.code,
      });
    // The booking does not depend on it, and it can be given again in Profile.
    if (details.phone)
      callServer('editProfile', { phone: details.phone }).catch(() =>
        toast.error(t`Your phone was not saved`),
      );
    booking.send({ ...visit, wantsReward });
  }

  async function signInFirst(): Promise<void> {
    const chosen = {
      serviceIds: serviceIds.join(),
      ...(staffId && { staffId }),
      ...(booking.slot && { startAt: booking.slot.startAt }),
    };
    await holdLink(`/shops/${shop.id}/book?${new URLSearchParams(chosen)}`);
    navigation.navigate('SignIn');
  }

  return {
    booking,
    form,
    wantsReward,
    setWantsReward,
    signInFirst,
    mayBook: shop.mayBook || (!viewer && invite?.inviteKind === 'shop'),
    submit: form.handleSubmit(send),
  };
}
