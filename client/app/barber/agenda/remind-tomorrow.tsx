import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { GuestMessage } from '@/components/notices/ready-message';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWeekAppointments } from '@/hooks/agenda';
import { useRemembered } from '@/hooks/use-store';
import { dateOf } from '@/services/format';
import { hearsNothing } from '@/hooks/untold-guests';
import type { DayPlan } from './day-plan';

const keyOf = ({ id, startAt }: Appointment): string => id + startAt;

/** For the clients of a date whom no notice or mail will reach. */
export function RemindTomorrow({
  date,
  staffId,
}: Pick<DayPlan, 'date' | 'staffId'>): ReactElement | null {
  const [open, setOpen] = useState(false);
  const [sent, setSent] = useRemembered<string[]>('reminded', []);
  const visits =
    useWeekAppointments(date, true).data?.items.filter(
      (visit) =>
        visit.status === 'confirmed' &&
        hearsNothing(visit) &&
        dateOf(visit.startAt) === date &&
        visit.staffId === (staffId ?? visit.staffId),
    ) ?? [];
  if (visits.length === 0) return null;
  const markSent = (key: string): void =>
    setSent(
      visits.map(keyOf).filter((each) => each === key || sent.includes(each)),
    );
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={MessageCircle}
        label={t`Remind tomorrow’s clients`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t`Remind tomorrow’s clients`}
          onClose={() => setOpen(false)}
        >
          <Text variant="small">{t`Everyone else is reminded by the app or by email.`}</Text>
          {visits.map((visit) => (
            <GuestMessage
              key={visit.id}
              news="reminder"
              visit={visit}
              isSent={sent.includes(keyOf(visit))}
              onSent={() => markSent(keyOf(visit))}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
