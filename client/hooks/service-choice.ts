import { type Totals, totalsOf } from '@barbershop/core/book/terms';
import type { Service } from '@barbershop/core/contract/services';
import { useState } from 'react';

export interface ServiceChoice {
  services: Service[];
  /** The totals as they were when chosen, if the price or duration has changed since. */
  former: Totals | undefined;
  /** A service that was asked for is no longer offered. */
  withdrawn: boolean;
  choose: (services: Service[]) => void;
}

export function servicesWithIds(offered: Service[], ids: string[]): Service[] {
  return ids.flatMap((wanted) => offered.find(({ id }) => id === wanted) ?? []);
}

export function idsOf(services: Service[]): string[] {
  return services.map(({ id }) => id);
}

/** A shop's only service needs no choosing, unless another was asked for. */
export function useServiceChoice(
  offered: Service[],
  askedIds: string[] | undefined,
): ServiceChoice {
  const [chosen, setChosen] = useState(() => {
    const ids = askedIds ?? (offered.length === 1 ? idsOf(offered) : []);
    return { ids, totals: totalsOf(servicesWithIds(offered, ids)) };
  });
  const services = servicesWithIds(offered, chosen.ids);
  const withdrawn = services.length < chosen.ids.length;
  const { priceCents, durationMin } = totalsOf(services);
  const changed =
    priceCents !== chosen.totals.priceCents ||
    durationMin !== chosen.totals.durationMin;
  return {
    services: withdrawn ? [] : services,
    former: changed ? chosen.totals : undefined,
    withdrawn,
    choose: (next) => setChosen({ ids: idsOf(next), totals: totalsOf(next) }),
  };
}
