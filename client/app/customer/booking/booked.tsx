import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Status } from '@barbershop/core/status';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { saveToCalendar } from '@/hooks/calendar';
import { useOpenTab, type RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { STATUS_TONES } from '@/theme';
import { styles } from './booked-styles';
import { VisitCard } from './visit-card';

const OUTCOMES: Record<
  Status,
  { icon: LucideIcon; title: string; hint: string }
> = {
  requested: {
    icon: Hourglass,
    title: 'Request sent',
    hint: 'The time is held for you. You will be told as soon as your barber confirms.',
  },
  confirmed: {
    icon: Check,
    title: 'Booking confirmed',
    hint: 'Your barber is expecting you.',
  },
  cancelled: {
    icon: X,
    title: 'Booking cancelled',
    hint: 'This time is no longer held for you.',
  },
  completed: {
    icon: Check,
    title: 'Visit completed',
    hint: 'It is now in your history.',
  },
  no_show: {
    icon: X,
    title: 'Visit missed',
    hint: 'It is now in your history.',
  },
};

function Outcome({ status }: Appointment): ReactElement {
  const { icon, title, hint } = OUTCOMES[status];
  return (
    <Column gap="sm" aria-live="polite" style={styles.outcome}>
      <IconTile icon={icon} tone={STATUS_TONES[status]} size={80} />
      <Text variant="display" centered>
        {title}
      </Text>
      <Text centered>{hint}</Text>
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
              label="Add to calendar"
              onPress={() => saveToCalendar(booked.data)}
            />
          )}
          <Button label="Done" onPress={() => openTab('Home')} />
        </>
      }
    >
      <QueryState query={booked}>
        {(appointment) => (
          <>
            <Outcome {...appointment} />
            <VisitCard visit={appointment} />
            <Button
              compact
              variant="plain"
              label="View appointment"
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
