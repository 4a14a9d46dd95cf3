import type { Shop } from '@barbershop/core/contract/shops';
import type { ReactElement } from 'react';
import { addressOf } from '@/components/address-picker';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import { AddressStep } from './address-step';
import { useDraft, type Draft, type Step, type StepProps } from './draft';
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
    address: addressOf(shop),
  };
}

export function Wizard(): ReactElement | null {
  const shop = useOwnShopIfOpen();
  const kept = useDraft();
  if (!kept) return null;
  const draft = { ...(shop && progressOf(shop)), ...kept.draft };
  const { step = 'name' } = draft;
  const lacksShop = !shop && (step === 'services' || step === 'hours');
  const Current = PAGES[lacksShop ? 'address' : step];
  return <Current draft={draft} keep={kept.keep} />;
}
