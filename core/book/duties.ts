// Apart from `chairs`, whose zone rules the app must not load.

export interface Duties {
  /** Null for all of the shop's. */
  serviceIds: readonly string[] | null;
}

export function doesAll(
  barber: Duties,
  serviceIds: readonly string[],
): boolean {
  return serviceIds.every((id) => barber.serviceIds?.includes(id) ?? true);
}

/** False for a receptionist. */
export function doesAny({ serviceIds }: Duties): boolean {
  return serviceIds?.length !== 0;
}
