import type { Shop } from '@barbershop/core/contract/shops';
import { createContext, useContext } from 'react';

/** Provided by the barber's layout. */
export const OwnShop = createContext<Shop | null>(null);

/** Null in the wizard, until its address step has opened the shop. */
export function useOwnShopIfOpen(): Shop | null {
  return useContext(OwnShop);
}

/** For the barber's screens past the wizard. Refreshed as `listMyShops`. */
export function useOwnShop(): Shop {
  const shop = useOwnShopIfOpen();
  if (!shop) throw new Error('This barber has no shop yet');
  return shop;
}
