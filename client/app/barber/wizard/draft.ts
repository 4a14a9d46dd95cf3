import type { ClockRange } from '@barbershop/core/clock-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ShopRegion } from '@/components/places/region-rows';
import type { ShopAddress } from '@/components/places/shop-address';
import type { ServiceRow } from './service-rows';

export const STEPS = ['name', 'photo', 'address', 'services', 'hours'] as const;
export type Step = (typeof STEPS)[number];

/** What has been typed so far, kept on the device so that setup resumes where it was left. */
export interface Draft {
  step?: Step;
  name?: string;
  phone?: string | null;
  /** What was chosen in place of the pin's own. */
  region?: Partial<ShopRegion>;
  /** A photo, or its removal, that waits for the shop to exist. */
  photo?: { base64: string | null } | null;
  address?: ShopAddress;
  services?: ServiceRow[];
  weekdays?: number[];
  ranges?: ClockRange[];
}

export interface StepProps {
  draft: Draft;
  keep: (changes: Draft) => void;
}

/** Each part has a key of its own, so that a keystroke does not write the photo again. */
const PREFIX = 'wizard.';

async function storedKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX));
}

async function readDraft(): Promise<Draft> {
  const stored = await AsyncStorage.multiGet(await storedKeys());
  return Object.fromEntries(
    stored.map(([key, json]) => [
      key.slice(PREFIX.length),
      JSON.parse(json ?? 'null'),
    ]),
  );
}

export async function forgetDraft(): Promise<void> {
  await AsyncStorage.multiRemove(await storedKeys());
}

/** Null until the device has been read. */
export function useDraft(): StepProps | null {
  const [draft, setDraft] = useState<Draft | null>(null);
  useEffect(() => void readDraft().then(setDraft), []);
  const keep = useCallback((changes: Draft) => {
    setDraft((before) => ({ ...before, ...changes }));
    void AsyncStorage.multiSet(
      Object.entries(changes).map(([part, value]) => [
        PREFIX + part,
        JSON.stringify(value),
      ]),
    );
  }, []);
  return draft && { draft, keep };
}

/** Copies a form, whose fields are parts of the draft, into it at every change. */
export function useKeptForm<Values extends FieldValues & Draft>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  keep: StepProps['keep'],
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keep(values),
      }),
    [subscribe, keep],
  );
}
