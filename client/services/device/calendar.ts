import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role } from '@barbershop/core/status';
import { saveFile } from './files';

/** A browser has no calendar of its own, so it downloads the server's .ics file. */
export async function addToCalendar(
  _appointment: Appointment,
  _viewer: Role,
  fetchIcs: () => Promise<string>,
): Promise<void> {
  await saveFile('appointment.ics', 'text/calendar', await fetchIcs());
}
