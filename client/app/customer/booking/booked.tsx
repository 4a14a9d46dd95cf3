import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Status } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { saveToCalendar } from '@/hooks/calendar';
import { type RouteProps, useOpenTab } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { STATUS_TONES } from '@/theme';
import { styles } from './booked-styles';
import { VisitCard } from './visit-card';

function outcomes(): Record<
  Status,
  { icon: LucideIcon; title: string; hint: string }
> {
  return {
    requested: {
      icon: Hourglass,
      title: t`Request sent`,
      hint: t`The time is held for you. You will be told as soon as your barber confirms.`,
    },
    confirmed: {
      icon: Check,
      title: t`Booking confirmed`,
      hint: t`Your barber is expecting you.`,
    },
    cancelled: {
      icon: X,
      title: t`Booking cancelled`,
      hint: t`This time is no longer held for you.`,
    },
    completed: {
      icon: Check,
      title: t`Visit completed`,
      hint: t`It is now in your history.`,
    },
    no_show: {
      icon: X,
      title: t`Visit missed`,
      hint: t`It is now in your history.`,
    },
  };
}

function Outcome({ status }: Appointment): ReactElement {
  const { icon, title, hint } = outcomes()[status];
  const awaitsHere = Boolean(useProfile().guestOf) && status === 'requested';
  return (
    <Column gap="sm" aria-live="polite" style={styles.outcome}>
      <IconTile icon={icon} tone={STATUS_TONES[status]} size={80} />
      <Text variant="display" centered>
        {title}
      </Text>
      <Text centered>
        {awaitsHere
          ? t`The time is held for you. This browser remembers your visit, so come back here to see the answer.`
          : hint}
      </Text>
    </Column>
  );
}

export function Booked({
  route,
  navigation,
}: RouteProps<'Booked'>): ReactElement {
  const { appointmentId } = route.params;
  const openTab = useOpenTab();
  const booked = useCall('readAppointment', { appointmentId });
  return (
    <Page
      onBack={null}
      footer={
        <>
          {booked.data && isLive(booked.data.status) && (
            <Button
              compact
              variant="outline"
              icon={CalendarPlus}
              label={t`Add to calendar`}
              onPress={() => saveToCalendar(booked.data)}
            />
          )}
          <Button label={t`Done`} onPress={() => openTab('Home')} />
        </>
      }
    >
      <QueryState query={booked}>
        {(appointment) => (
          <>
            <Outcome {...appointment} />
            <VisitCard
              visit={appointment}
              barber={
                appointment.shopHasTeam ? appointment.staffName : undefined
              }
            />
            <Button
              compact
              variant="plain"
              label={t`View appointment`}
              onPress={() =>
                navigation.replace('Appointment', { appointmentId })
              }
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
