import {
  type CalendarDate,
  dateAfter,
  MINUTE_MS,
} from '@barbershop/core/calendar-date';
import { readFormTime } from '@barbershop/core/clock-time';
import { clockTime } from '@barbershop/core/contract/availability';
import { calendarDate, instant } from '@barbershop/core/contract/fields';
import { hoursOn } from '@barbershop/core/hours';
import type { Refusal } from '@barbershop/core/refusal';
import { LOOK_BACK_DAYS } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { dateOf, deviceOffsetAt } from '@/services/format';
import { deviceInstant } from '@/services/format/week';
import { useOwnShop } from './own-shop';
import { useCall } from './use-call';

interface Chosen {
  /** In the shop's zone, as its slots are listed. */
  date: CalendarDate;
  /** A slot, a gap's start or now. It is fixed when chosen, so a retry books the same minute. */
  picked?: string;
  isNow?: boolean;
  typed?: string;
}

export interface BarberTime extends Chosen {
  today: CalendarDate;
  startAt: string | undefined;
  /** Why there is no `startAt`, once one has been asked for. */
  problem: string | undefined;
  /** The shop's minutes east of UTC at an instant, as far as the phone can tell. */
  shopOffsetAt: (startAt: string) => number;
  turnTo: (date: CalendarDate) => void;
  pick: (startAt: string) => void;
  pickNow: () => void;
  type: (text: string) => void;
  /** Gives `startAt`, and has its absence shown as a `problem`. */
  demand: () => string | undefined;
  /** Lets go of a slot that the server says is taken. */
  release: (refusal: Refusal) => void;
}

/** A barber may book any minute: a listed slot, now, or a time typed on the device's clock. */
export function useBarberTime(asked: {
  date?: string;
  startAt?: string;
}): BarberTime {
  const shop = useOwnShop();
  const [openedAt] = useState(() => new Date());
  const sameClock = shop.shopOffsetMin === deviceOffsetAt(openedAt);
  const shopOffsetAt = (at: string | Date): number =>
    sameClock ? deviceOffsetAt(at) : shop.shopOffsetMin;
  const shopDateOf = (at: string | Date): CalendarDate =>
    dateOf(at, shopOffsetAt(at));
  const today = shopDateOf(openedAt);

  const [demanded, setDemanded] = useState(false);
  const [chosen, setChosen] = useState<Chosen>(() => {
    const picked = instant.safeParse(asked.startAt).data;
    const date = picked
      ? shopDateOf(picked)
      : calendarDate.safeParse(asked.date).data;
    return date && date >= dateAfter(today, -LOOK_BACK_DAYS)
      ? { date, picked }
      : { date: today };
  });
  const { date, picked, typed } = chosen;
  const hours = useCall(
    'readHours',
    { shopId: shop.id },
    { background: true },
  ).data;
  const read = typed
    ? clockTime.safeParse(
        readFormTime(typed, hours && hoursOn(hours, date)) ?? typed,
      )
    : undefined;
  const startAt = read?.data
    ? new Date(deviceInstant(date, read.data)).toISOString()
    : picked;

  function choose(next: Chosen): void {
    setChosen(next);
    setDemanded(false);
  }

  return {
    ...chosen,
    today,
    startAt,
    problem:
      demanded && !startAt
        ? (read?.error?.issues[0]?.message ?? t`Choose a time`)
        : undefined,
    shopOffsetAt,
    turnTo: (to) => choose(to === date ? chosen : { date: to, typed }),
    pick: (slotStart) => choose({ date, picked: slotStart }),
    pickNow: () => {
      const now = new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
      choose({ date: shopDateOf(now), picked: now.toISOString(), isNow: true });
    },
    type: (text) => choose({ date, typed: text }),
    demand: () => {
      setDemanded(true);
      return startAt;
    },
    release: ({ code }) => {
      if (code === 'slot_taken') setChosen({ date, typed });
    },
  };
}
