import { BOOK_LIMITS } from '@barbershop/core/contract/book';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { trackRecord } from '@/app/common/appointment/party-card';
import { Sheet } from '@/components/ui/sheet';
import { TickList } from '@/components/ui/tick-list';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatDayAndTime } from '@/services/format';
import { dotted } from '@/services/format/counts';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';
import type { VisitsSheetProps } from './close-day-sheet';

export function DeclineSheet({
  visits,
  onClose,
}: VisitsSheetProps): ReactElement {
  const { id: shopId } = useOwnShop();
  const [ticked, setTicked] = useState<string[]>([]);
  const decline = useCallMutation('declineRequests', {
    inline: true,
    onDone: ({ items }) => {
      onClose();
      noteForGuests('cancelled', items);
      toast.success(
        plural(items.length, {
          one: '# request declined',
          other: '# requests declined',
        }),
      );
    },
  });
  return (
    <Sheet
      title={t`Decline requests`}
      onClose={onClose}
      footer={
        <WriteButton
          write={decline}
          variant="destructive"
          label={t`Decline ${ticked.length}`}
          disabled={ticked.length === 0}
          onPress={() => decline.run({ shopId, appointmentIds: ticked })}
        />
      }
    >
      <TickList
        value={ticked}
        onChange={setTicked}
        options={visits.slice(0, BOOK_LIMITS.atOnce).map((visit) => ({
          value: visit.id,
          label: visit.customerName,
          hint: dotted(formatDayAndTime(visit.startAt), trackRecord(visit)),
        }))}
      />
    </Sheet>
  );
}
