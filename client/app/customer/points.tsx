import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Points(): ReactElement {
  return <Page title="Points" />;
}
