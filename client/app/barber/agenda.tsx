import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function Agenda(): ReactElement {
  return <Page title="Agenda" />;
}
