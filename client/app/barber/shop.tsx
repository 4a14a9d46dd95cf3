import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function ShopMenu(): ReactElement {
  return <Page title="Shop" />;
}
