import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import { addToCalendar } from '@/services/device/calendar';
import { toast } from '@/services/toast';
import { callServer } from './call-server';

export async function saveToCalendar(
  appointment: Appointment,
  viewer: Role = 'customer',
): Promise<void> {
  const fetchIcs = async (): Promise<string> =>
    (await callServer('exportAppointment', { appointmentId: appointment.id }))
      .ics;
  await addToCalendar(appointment, viewer, fetchIcs).catch((error: Error) =>
    toast.error(t`This could not be added to your calendar`, {
      body: error.message,
    }),
  );
}
