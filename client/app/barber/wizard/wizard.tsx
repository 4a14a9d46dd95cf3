import type { Shop } from '@barbershop/core/contract/shops';
import { type ReactElement, useEffect } from 'react';
import { addressOf } from '@/components/places/shop-address';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import { AddressStep } from './address-step';
import { type Draft, type Step, type StepProps, useDraft } from './draft';
import { HoursStep } from './hours-step';
import { NameStep } from './name-step';
import { PhotoStep } from './photo-step';
import { ServicesStep } from './services-step';

const PAGES: Record<Step, (props: StepProps) => ReactElement> = {
  name: NameStep,
  photo: PhotoStep,
  address: AddressStep,
  services: ServicesStep,
  hours: HoursStep,
};

/** How far the server has it, for a device that holds no draft. */
function progressOf(shop: Shop): Draft {
  return {
    step: shop.fromPriceCents === null ? 'services' : 'hours',
    name: shop.name,
    phone: shop.phone,
    region: {
      country: shop.country,
      timeZone: shop.timeZone,
      currency: shop.currency,
    },
    address: addressOf(shop),
  };
}

function CurrentStep({ draft: kept, keep }: StepProps): ReactElement {
  const shop = useOwnShopIfOpen();
  const draft = { ...(shop && progressOf(shop)), ...kept };
  const { step = 'name' } = draft;
  // Pins the step, which would otherwise be guessed anew as the shop fills in.
  useEffect(() => keep({ step }), [keep, step]);
  // The cache may be older than the shop, so this detour is never kept as the step.
  const lacksShop = !shop && (step === 'services' || step === 'hours');
  const Current = PAGES[lacksShop ? 'address' : step];
  return <Current draft={draft} keep={keep} />;
}

export function Wizard(): ReactElement | null {
  const kept = useDraft();
  return kept && <CurrentStep {...kept} />;
}
