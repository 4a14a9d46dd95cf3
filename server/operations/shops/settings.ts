import type { CleanInputOf } from '@barbershop/core/contract';
import type { Shop } from '@barbershop/core/contract/shops';
import { distanceKm } from '@barbershop/core/distance';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { centsPerUnit } from '@barbershop/core/money';
import { assertUnchanged, invalid, Refusal } from '@barbershop/core/refusal';
import { nextSummaryTime } from '@barbershop/core/reminders';
import { knownCountries, knownZone } from '@barbershop/core/zone';
import { listAll } from '../../models/book/appointment-views';
import { searchKey } from '../../models/search-text';
import { changeService, listServices } from '../../models/shops/services';
import { changeShop } from '../../models/shops/shops';
import { storedNotifier } from '../../services/notices/notifier';
import { changeThreshold } from '../points/threshold';
import type { Turn } from '../turn';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export function zoneSettings(
  typed: string,
  now: Date,
): { timeZone: string; nextSummaryAt: Date } {
  const timeZone = knownZone(typed);
  if (!timeZone)
    throw invalid({
      timeZone: phrase(
        'Enter a time zone such as America/New_York, not an abbreviation',
      ),
    });
  return { timeZone, nextSummaryAt: nextSummaryTime(timeZone, now) };
}

export function assertRegion({
  currency,
  country,
}: {
  currency?: string | undefined;
  country?: string | undefined;
}): void {
  if (currency && !CURRENCIES.has(currency))
    throw invalid({
      currency: phrase('{currency} is not a known currency', { currency }),
    });
  if (country && !knownCountries().includes(country))
    throw invalid({
      country: phrase('{country} is not a known country', { country }),
    });
}

/** Prices keep the figure that was typed, whatever the new currency's minor unit. */
async function changeCurrency(
  { tx, shop }: Turn,
  before: Shop,
  currency: string,
): Promise<void> {
  if (before.currencyLocked) {
    const message = phrase(
      'The currency cannot change after the first appointment',
    );
    throw new Refusal(409, 'currency_locked', message, { currency: message });
  }
  function converted(cents: number): number {
    const result = Math.round(
      (cents * centsPerUnit(currency)) / centsPerUnit(shop.currency),
    );
    if (result > LIMITS.priceCents)
      throw invalid({
        currency: phrase(
          'A price is too large for this currency. Lower it first',
        ),
      });
    return result;
  }
  for (const { id, priceCents } of await listServices(tx, shop.id))
    await changeService(tx, id, { priceCents: converted(priceCents) });
  await changeShop(tx, shop.id, {
    rewardValueCents: shop.rewardValueCents && converted(shop.rewardValueCents),
  });
}

async function tellOfNewAddress(turn: Turn, address: string): Promise<void> {
  const shopId = turn.shop.id;
  const visits = await listAll(turn.tx, { shopId }, turn.now);
  const nextVisits = new Map(
    visits.toReversed().map(({ customerId, id }) => [customerId, id]),
  );
  await storedNotifier(turn).send(
    [...nextVisits].map(([customerId, appointmentId]) => ({
      kind: 'shop_moved',
      userId: customerId,
      customerId,
      shopId,
      appointmentId,
      facts: { about: 'address', address },
    })),
  );
}

/** Putting an approximate pin on the door moves it by about this much at most. */
const NUDGE_KM = 0.25;

export async function editShop(
  turn: Turn,
  before: Shop,
  edit: CleanInputOf<'editShop'>,
): Promise<void> {
  const {
    timeZone,
    pointsRewardThreshold,
    keepProgress,
    undoLast,
    expectedThreshold,
    ...changes
  } = edit;
  const {
    lat = before.lat,
    lng = before.lng,
    address = before.address,
    currency = before.currency,
  } = changes;
  assertRegion(changes);
  assertUnchanged(before.pointsRewardThreshold, expectedThreshold);
  if (currency !== before.currency)
    await changeCurrency(turn, before, currency);

  const pinMovedKm = distanceKm(before, { lat, lng });
  const isNewAddress = searchKey(address) !== searchKey(before.address);
  await changeShop(turn.tx, before.id, {
    // A pin that stays behind a new address is no longer known to be on the door.
    approximate: pinMovedKm === 0 && (before.approximate || isNewAddress),
    ...changes,
    ...(timeZone && zoneSettings(timeZone, turn.now)),
  });
  if (isNewAddress || (pinMovedKm > NUDGE_KM && !before.approximate))
    await tellOfNewAddress(turn, address);
  await changeThreshold(turn, {
    to: pointsRewardThreshold,
    keepProgress,
    undoLast,
  });
}
