import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role } from '@barbershop/core/status';

/** A browser has no calendar of its own, so it downloads the server's .ics file. */
export async function addToCalendar(
  _appointment: Appointment,
  _viewer: Role,
  fetchIcs: () => Promise<string>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([await fetchIcs()], { type: 'text/calendar' }),
  );
  link.download = 'appointment.ics';
  link.click();
  URL.revokeObjectURL(link.href);
}
