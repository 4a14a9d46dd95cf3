import { lazy, Suspense, type ReactElement } from 'react';
import type { MonthPickerProps } from './month-grid';
import { Spinner } from '@/components/ui/query-state';

const MonthGrid = lazy(async () => ({
  default: (await import('./calendar-views')).MonthGrid,
}));

/** A month of dates to pick from. The calendar library is fetched on first use. */
export function MonthPicker(props: MonthPickerProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <MonthGrid {...props} />
    </Suspense>
  );
}
