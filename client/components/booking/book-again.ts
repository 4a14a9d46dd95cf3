import { serviceIdsOf } from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';

/** The same services, and in a team the same barber. */
export function againOf(visit: Appointment): {
  shopId: string;
  serviceIds: string;
  staffId?: string;
} {
  return {
    shopId: visit.shopId,
    serviceIds: serviceIdsOf(visit).join(),
    ...(visit.shopHasTeam && { staffId: visit.staffId }),
  };
}
