import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { MissingAnswer } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { DayHoursEditor, type DayHoursProps } from './day-hours-editor';

/** Takes time off, adds hours, or closes dates. Mount it while it is open. */
export function DayHoursSheet(props: DayHoursProps): ReactElement {
  const hours = useCall('readHours', { shopId: useOwnShop().id });
  if (hours.data) return <DayHoursEditor {...props} hours={hours.data} />;
  return (
    <Sheet title={t`Change hours`} onClose={props.onClose}>
      <MissingAnswer query={hours} />
    </Sheet>
  );
}
