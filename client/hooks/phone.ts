import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import type * as Phones from '@barbershop/core/phones';

let loaded: typeof Phones | undefined;

/**
 * A phone spaced for reading. The numbering plans load with the first; until then it reads as saved.
 * `country` is the shop's, and otherwise the device's.
 */
export function usePhone(
  phone: string | null | undefined,
  country?: string | null,
): string {
  const [plans, setPlans] = useState(loaded);
  useEffect(() => {
    if (phone && !plans) void loadPlans().then(setPlans);
  }, [phone, plans]);
  if (!phone || !plans) return phone ?? '';
  return plans.spacedPhone(phone, country ?? getLocales()[0].regionCode);
}

async function loadPlans(): Promise<typeof loaded> {
  loaded = await import('@barbershop/core/phones').catch(() => undefined);
  return loaded;
}
