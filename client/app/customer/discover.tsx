import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Discover(): ReactElement {
  return <Page title="Discover" />;
}
