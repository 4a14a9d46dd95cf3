import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the system's own event editor, so the app never reads the calendar. */
export async function addToCalendar(
  appointment: Appointment,
  viewer: Role,
): Promise<void> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Error(t`Allow calendar access in your settings first`);
  }
  const { serviceName, customerName, shopName } = appointment;
  await createEventInCalendarAsync({
    title:
      viewer === 'barber'
        ? t`${serviceName} for ${customerName}`
        : t`${serviceName} at ${shopName}`,
    location: appointment.shopAddress,
    startDate: appointment.startAt,
    endDate: appointment.endAt,
    notes: appointment.note ?? undefined,
  });
}
