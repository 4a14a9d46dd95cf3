import { doesAny } from '@barbershop/core/book/duties';
import type { List } from '@barbershop/core/contract/call';
import type { TimeOff } from '@barbershop/core/contract/slots';
import type { StaffMember } from '@barbershop/core/contract/team';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall } from './use-call';

export interface Team {
  query: UseQueryResult<List<StaffMember>>;
  /** The owner first. The shop's own team also sees those who have left. */
  members: StaffMember[];
  /** Those who take bookings. */
  barbers: StaffMember[];
  /** False for a barber who works alone, whose screens mention no team. */
  hasTeam: boolean;
}

export function useTeam(shopId: string | null): Team {
  const query = useCall('listStaff', shopId ? { shopId } : null, {
    background: true,
  });
  const members = query.data?.items ?? [];
  const barbers = members.filter((member) => member.active && doesAny(member));
  return { query, members, barbers, hasTeam: barbers.length > 1 };
}

/** Everyone's time off that is still to end. */
export function useTimeOff(shopId: string): UseQueryResult<List<TimeOff>> {
  return useCall('listTimeOff', { shopId }, { background: true });
}
