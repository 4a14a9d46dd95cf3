import type { BookedService } from '../contract/appointments';
import { phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { invalid } from '../refusal';

export type Totals = Pick<
  BookedService,
  'durationMin' | 'priceCents' | 'points'
>;

/** What a visit consists of. The barber may give it another length or price than its services'. */
export interface Terms extends Totals {
  services: BookedService[];
}

export interface ServiceChoice {
  serviceId?: string | undefined;
  serviceIds?: string[] | undefined;
}

interface OwnTerms {
  durationMin?: number | undefined;
  priceCents?: number | undefined;
}

/** A call names one service or a list of them. */
export function chosenServiceIds({
  serviceId,
  serviceIds,
}: ServiceChoice): [string, ...string[]] {
  const [first = serviceId, ...others] = serviceIds ?? [];
  if (!first) throw invalid({ serviceId: phrase('Choose a service') });
  if (serviceId && serviceId !== first)
    throw invalid({
      serviceIds: phrase('Send serviceId or serviceIds, not both'),
    });
  return [first, ...others];
}

export function serviceIdsOf({ services }: Pick<Terms, 'services'>): string[] {
  return services.map(({ serviceId }) => serviceId);
}

export function totalsOf(services: readonly Totals[]): Totals {
  const sum = (key: keyof Totals): number =>
    services.reduce((total, service) => total + service[key], 0);
  return {
    durationMin: sum('durationMin'),
    priceCents: sum('priceCents'),
    points: sum('points'),
  };
}

export function visitName(services: readonly { name: string }[]): string {
  return services.map(({ name }) => name).join(' + ');
}

export function termsOf(services: BookedService[], own: OwnTerms = {}): Terms {
  const totals = totalsOf(services);
  const { durationMin = totals.durationMin, priceCents = totals.priceCents } =
    own;
  if (durationMin > LIMITS.durationMin.max)
    throw invalid({
      durationMin: phrase('A visit can last at most {hours} hours', {
        hours: LIMITS.durationMin.max / 60,
      }),
    });
  if (priceCents > LIMITS.priceCents)
    throw invalid({
      priceCents: phrase('The total price is too large for one visit'),
    });
  return { services, durationMin, priceCents, points: totals.points };
}

/** Length and price follow the services by the difference, so that a discount or an overrun stays. */
export function followingTotals(
  before: Terms,
  services: BookedService[],
): Record<keyof OwnTerms, number> {
  const [was, is] = [totalsOf(before.services), totalsOf(services)];
  const following = (key: keyof OwnTerms, least: number): number => {
    const shifted = before[key] + is[key] - was[key];
    return shifted < least ? Math.min(is[key], before[key]) : shifted;
  };
  return {
    durationMin: following('durationMin', LIMITS.durationMin.min),
    priceCents: following('priceCents', 0),
  };
}

export function editedTerms(
  before: Terms,
  services: BookedService[],
  own: OwnTerms = {},
): Terms {
  const usual = followingTotals(before, services);
  return termsOf(services, {
    durationMin: own.durationMin ?? usual.durationMin,
    priceCents: own.priceCents ?? usual.priceCents,
  });
}

/** A service that stays keeps its snapshot; any other is taken as offered now. Null if one is not. */
export function snapshotsOf(
  serviceIds: readonly string[],
  offered: readonly BookedService[],
  held: readonly BookedService[] = [],
): BookedService[] | null {
  const unclaimed = [...held];
  const services = serviceIds.flatMap((id) => {
    const isIt = ({ serviceId }: BookedService): boolean => serviceId === id;
    const index = unclaimed.findIndex(isIt);
    return index < 0 ? (offered.find(isIt) ?? []) : unclaimed.splice(index, 1);
  });
  return services.length === serviceIds.length ? services : null;
}
