import type { TimeOff } from '@barbershop/core/contract/slots';
import { spanOf } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import { confirm } from '@/components/ui/confirm-dialog';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { dateOf, formatCalendarDate, formatTimeOfDay } from '@/services/format';
import { toast } from '@/services/toast';

/** Its dates if it is whole days, and otherwise its times, on the shop's clock. */
export function timeOffInWords(absence: TimeOff): string {
  const { start, end } = spanOf(absence);
  const { startOffsetMin, endOffsetMin } = absence;
  const [first, last] = [
    dateOf(start, startOffsetMin),
    dateOf(end - 1, endOffsetMin),
  ];
  const wholeDays =
    dateOf(start - 1, startOffsetMin) !== first &&
    dateOf(end, endOffsetMin) !== last;
  const from = [
    formatCalendarDate(first),
    !wholeDays && formatTimeOfDay(start, startOffsetMin),
  ];
  const to = [
    last !== first && formatCalendarDate(last),
    !wholeDays && formatTimeOfDay(end, endOffsetMin),
  ];
  return [from, to]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean)
    .join(' – ');
}

export function spokenTimeOff(absence: TimeOff): string {
  return [absence.note ?? t`Time off`, timeOffInWords(absence)].join(', ');
}

export function useTimeOffRemoval(): (absence: TimeOff) => Promise<void> {
  const { isOwner, staffId } = useOwnShop();
  const drop = useCallMutation('dropTimeOff', {
    onDone: () => toast.success(t`Time off removed`),
  });
  return async (absence) => {
    const message = spokenTimeOff(absence);
    if (!isOwner && absence.staffId !== staffId) return toast.info(message);
    if (
      await confirm({
        title: t`Remove this time off?`,
        message,
        confirmLabel: t`Remove`,
        destructive: true,
      })
    )
      await drop.run({ timeOffId: absence.id });
  };
}
