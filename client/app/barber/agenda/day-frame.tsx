import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import type { Wait } from '@barbershop/core/contract/waitlist';
import { LIMITS } from '@barbershop/core/limits';
import { rangeOf } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { DayHoursSheet } from '@/app/barber/hours/day-hours-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { MenuRow } from '@/components/ui/rows';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import {
  asLabel,
  dateOf,
  formatRelativeDate,
  formatSpan,
} from '@/services/format';
import { dotted } from '@/services/format/counts';
import { startRangeWords } from '@/services/format/hours-text';
import type { DayPlan } from './day-plan';
import { Entry } from './entries';
import { Fold } from './fold';
import { RemindTomorrow } from './remind-tomorrow';
import { TotalsLine } from './totals-line';

export interface DayProps {
  day: DayPlan;
  today: CalendarDate;
}

export function DayHead({ day, today }: DayProps): ReactElement {
  const { shopOffsetMin, isOwner } = useOwnShop();
  const [changingHours, setChangingHours] = useState(false);
  const { date, open, staffId } = day;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column grow>
          <Text variant="section">
            {asLabel(formatRelativeDate(date, today))}
          </Text>
        </Column>
        {date >= today && (
          <Button
            compact
            variant="outline"
            icon={Clock}
            label={isOwner ? t`Hours` : t`Time off`}
            spokenLabel={
              isOwner ? t`Hours: time off, extra hours or closing` : undefined
            }
            onPress={() => setChangingHours(true)}
          />
        )}
      </Row>
      <TotalsLine days={[day]} />
      {open?.length === 0 && <Badge tone="neutral" label={t`Closed all day`} />}
      {changingHours && (
        // Hours belong to the shop's dates, which far from the shop are not the device's.
        <DayHoursSheet
          staffId={staffId}
          date={open?.[0] ? dateOf(open[0].start, shopOffsetMin) : date}
          onClose={() => setChangingHours(false)}
        />
      )}
    </Column>
  );
}

export function useWaiters({ date, staffId }: DayPlan): Wait[] {
  const waits =
    useCall('listWaits', {}, { background: true }).data?.items ?? [];
  return waits.filter(
    (wait) =>
      wait.date === date && (!staffId || (wait.staffId ?? staffId) === staffId),
  );
}

/** What lies under a day: who waits for it, what was cancelled, and its hours. */
export function DayFoot({ day, today }: DayProps): ReactElement {
  const { navigate } = useAppNavigation();
  const { date, span, staffId, open } = day;
  const waiters = useWaiters(day);
  // Apart from the week, so that no number of them can slow it.
  const cancelled =
    useCall(
      'listAppointments',
      {
        view: 'cancelled',
        ...rangeOf(span),
        staffId,
        limit: LIMITS.pageSize,
      },
      { background: true, whole: true },
    ).data?.items ?? [];
  return (
    <Column gap="sm">
      {waiters.length > 0 && (
        <Fold
          key={`waiting ${date}`}
          label={t`On the waitlist (${waiters.length})`}
        >
          {waiters.map((wait) => (
            <MenuRow
              key={wait.id}
              icon={BellRing}
              label={wait.customerName}
              hint={dotted(wait.serviceName, startRangeWords(wait))}
              onPress={() =>
                navigate('BookSomeoneIn', {
                  date,
                  customerId: wait.customerId,
                  serviceIds: wait.serviceIds.join(),
                  staffId: wait.staffId ?? undefined,
                })
              }
            />
          ))}
        </Fold>
      )}
      {cancelled.length > 0 && (
        <Fold key={date} label={t`Cancelled (${cancelled.length})`}>
          {cancelled.map((appointment) => (
            <Entry key={appointment.id} appointment={appointment} />
          ))}
        </Fold>
      )}
      {[today, dateAfter(today, 1)].includes(date) && (
        <RemindTomorrow date={dateAfter(today, 1)} staffId={staffId} />
      )}
      {Boolean(open?.length) && (
        <Text
          variant="caption"
          centered
        >{t`Hours: ${(open ?? []).map(formatSpan).join(', ')}`}</Text>
      )}
    </Column>
  );
}
