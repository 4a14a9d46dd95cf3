import type { Service } from '@barbershop/core/contract/services';
import { useState } from 'react';

export interface ServiceChoice {
  service: Service | undefined;
  /** The service as it was when chosen, if its price or duration has changed since. */
  former: Service | undefined;
  /** The service that was asked for is no longer offered. */
  withdrawn: boolean;
  choose: (service: Service) => void;
}

/** A shop's only service needs no choosing, unless another was asked for. */
export function useServiceChoice(
  services: Service[],
  askedId: string | undefined,
): ServiceChoice {
  const [seen, choose] = useState(() =>
    services.find(({ id }) =>
      askedId ? id === askedId : services.length === 1,
    ),
  );
  const wantedId = seen ? seen.id : askedId;
  const service = services.find(({ id }) => id === wantedId);
  const changed =
    service &&
    seen &&
    (service.priceCents !== seen.priceCents ||
      service.durationMin !== seen.durationMin);
  return {
    service,
    former: changed ? seen : undefined,
    withdrawn: wantedId !== undefined && !service,
    choose,
  };
}
