import type { Appointment } from '@barbershop/core/contract/appointments';

export async function calendarFileOf(
  appointment: Appointment,
  withWhom: string,
): Promise<string> {
  const { default: ical, ICalEventStatus } = await import('ical-generator');
  const unlessCancelled =
    appointment.status === 'requested'
      ? ICalEventStatus.TENTATIVE
      : ICalEventStatus.CONFIRMED;
  return ical({
    prodId: { company: 'Barbershop Booking', product: 'Appointments' },
    events: [
      {
        id: appointment.id,
        start: new Date(appointment.startAt),
        end: new Date(appointment.endAt),
        summary: `${appointment.serviceName}, ${withWhom}`,
        location: appointment.shopAddress,
        description: appointment.note,
        status:
          appointment.status === 'cancelled'
            ? ICalEventStatus.CANCELLED
            : unlessCancelled,
      },
    ],
  }).toString();
}
