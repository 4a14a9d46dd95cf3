import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Home(): ReactElement {
  return <Page title="Home" />;
}
