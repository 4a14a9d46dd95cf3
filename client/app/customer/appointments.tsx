import type { ReactElement } from 'react';
import { Page } from '@/components/page';

export function MyAppointments(): ReactElement {
  return <Page title="Appointments" />;
}
