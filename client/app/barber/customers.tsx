import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Customers(): ReactElement {
  return <Page title="Customers" />;
}
