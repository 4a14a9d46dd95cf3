import type { Appointment } from '@barbershop/core/contract/appointments';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

/** Opens the system's own event editor, so the app never reads the calendar. */
export async function addToCalendar(appointment: Appointment): Promise<void> {
  await createEventInCalendarAsync({
    title: `${appointment.serviceName} at ${appointment.shopName}`,
    location: appointment.shopAddress,
    startDate: appointment.startAt,
    endDate: appointment.endAt,
    notes: appointment.note ?? undefined,
  });
}
