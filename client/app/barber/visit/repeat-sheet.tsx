import { daysBetween } from '@barbershop/core/calendar-date';
import { BOOK_LIMITS, type Repeats } from '@barbershop/core/contract/book';
import { LIMITS } from '@barbershop/core/limits';
import { lasting, timesOf } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import type { VisitSheetProps } from '@/app/common/appointment/cancel-sheet';
import { Badge } from '@/components/ui/badge';
import { RowCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { QueryState } from '@/components/ui/query-state';
import { InfoRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { dateOf, formatDayAndTime } from '@/services/format';
import { counted } from '@/services/format/counts';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';

const WEEKS = Array.from(
  { length: BOOK_LIMITS.everyWeeks },
  (_, index) => index + 1,
);
const USUAL_COUNTS = [2, 4, 6, 10, 20];

function Dates({ booked, skipped }: Repeats): ReactElement {
  const reasons = { slot_taken: t`Taken`, slot_unavailable: t`Outside hours` };
  const dates = [...booked, ...skipped].sort((a, b) =>
    a.startAt.localeCompare(b.startAt),
  );
  return (
    <RowCard>
      {dates.map((date) => (
        <InfoRow
          key={date.startAt}
          icon={'code' in date ? CalendarX : CalendarCheck}
          trailing={
            'code' in date && (
              <Badge tone="warning" label={reasons[date.code]} />
            )
          }
        >
          {formatDayAndTime(date.startAt)}
        </InfoRow>
      ))}
    </RowCard>
  );
}

export function RepeatSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const [everyWeeks, setEveryWeeks] = useState(4);
  const [wanted, setWanted] = useState(4);
  const daysLeft =
    LIMITS.barberWindowDays -
    daysBetween(
      useOwnShop().today,
      dateOf(appointment.startAt, appointment.shopOffsetMin),
    );
  const most = Math.max(1, Math.floor(daysLeft / (7 * everyWeeks)));
  const count = Math.min(wanted, most);
  const series = { appointmentId: appointment.id, everyWeeks, count };
  const preview = useCall(
    'repeatAppointment',
    { ...series, dryRun: true },
    { background: true, staleTime: 0 },
  );
  const free = preview.data?.booked.length ?? 0;
  const repeat = useCallMutation('repeatAppointment', {
    inline: true,
    onDone: ({ booked }) => {
      onClose();
      noteForGuests(
        'repeated',
        booked.slice(0, 1).map(({ startAt, shopOffsetMin }) => ({
          ...appointment,
          ...timesOf(lasting(Date.parse(startAt), appointment.durationMin)),
          shopOffsetMin,
        })),
      );
      toast.success(t`Booked ${counted.visits(booked.length)} ahead`);
    },
  });

  return (
    <Sheet
      tall
      title={t`Repeat this visit`}
      onClose={onClose}
      footer={
        <WriteButton
          write={repeat}
          label={free ? t`Book ${counted.visits(free)}` : t`Book`}
          disabled={free === 0}
          onPress={() => repeat.run(series)}
        />
      }
    >
      <ChoiceChips
        label={t`Every`}
        options={WEEKS}
        value={everyWeeks}
        nameOf={counted.weeks}
        onChange={setEveryWeeks}
      />
      <ChoiceChips
        label={t`How many more`}
        options={[...USUAL_COUNTS.filter((usual) => usual < most), most]}
        value={count}
        nameOf={counted.visits}
        onChange={setWanted}
      />
      <QueryState query={preview}>{(dates) => <Dates {...dates} />}</QueryState>
    </Sheet>
  );
}
