import type { Appointment } from '@barbershop/core/contract/appointments';
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the system's own event editor, so the app never reads the calendar. */
export async function addToCalendar(appointment: Appointment): Promise<void> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Error('Allow calendar access in your settings first');
  }
  await createEventInCalendarAsync({
    title: `${appointment.serviceName} at ${appointment.shopName}`,
    location: appointment.shopAddress,
    startDate: appointment.startAt,
    endDate: appointment.endAt,
    notes: appointment.note ?? undefined,
  });
}
