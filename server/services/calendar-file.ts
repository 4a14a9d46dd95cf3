import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Role, type Status } from '@barbershop/core/status';

const ALARM_SECONDS = 2 * 3600;

/** A feed is fetched by other people's servers, so it leaves out even the note that both sides see. */
export async function calendarFileOf(
  visits: Appointment[],
  reader: Role,
  { isFeed = false } = {},
): Promise<string> {
  const {
    default: ical,
    ICalAlarmType,
    ICalEventStatus,
  } = await import('ical-generator');
  const statuses: Partial<
    Record<Status, (typeof ICalEventStatus)[keyof typeof ICalEventStatus]>
  > = {
    requested: ICalEventStatus.TENTATIVE,
    cancelled: ICalEventStatus.CANCELLED,
  };
  const calendar = ical({
    prodId: { company: 'Barbershop Booking', product: 'Appointments' },
    ...(isFeed && { name: 'Barbershop Booking', ttl: 3600 }),
    events: visits.map((visit) => ({
      id: visit.id,
      sequence: visit.sequence,
      start: new Date(visit.startAt),
      end: new Date(visit.endAt),
      summary: `${visit.serviceName}, ${reader === 'barber' ? visit.customerName : visit.shopName}`,
      location: visit.shopAddress || null,
      description: isFeed ? null : visit.note,
      status: statuses[visit.status] ?? ICalEventStatus.CONFIRMED,
      alarms:
        reader === 'customer' && isLive(visit.status)
          ? [{ type: ICalAlarmType.display, trigger: ALARM_SECONDS }]
          : [],
    })),
  });
  return `${calendar.toString()}\r\n`;
}
