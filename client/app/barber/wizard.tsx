import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Wizard(): ReactElement {
  return <Page title="Set up your shop" />;
}
