import type { Appointment } from '@barbershop/core/contract/appointments';
import { addToCalendar } from '@/services/calendar';
import { toast } from '@/services/toast';
import { callServer } from './call-server';

export async function saveToCalendar(appointment: Appointment): Promise<void> {
  const fetchIcs = async (): Promise<string> =>
    (await callServer('exportAppointment', { appointmentId: appointment.id }))
      .ics;
  await addToCalendar(appointment, fetchIcs).catch((error: Error) =>
    toast.error('This could not be added to your calendar', {
      body: error.message,
    }),
  );
}
