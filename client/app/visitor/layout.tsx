import type { ReactElement } from 'react';
import { COMMON_PATHS } from '@/app/common/layout';
import { Ledger } from '@/app/common/ledger/ledger';
import { AppointmentPage } from '@/app/customer/appointment';
import { Booked } from '@/app/customer/booking/booked';
import { LinkedStack, type Paths, Stack } from '@/app/navigation';
import { GuestHome } from './guest-home';
import { VISITOR_PATHS, visitorRoutes } from './public-routes';

const PATHS: Paths = {
  initialRouteName: 'Tabs',
  screens: {
    ...VISITOR_PATHS,
    Tabs: 'visits',
    Booked: 'booked/:appointmentId',
    Appointment: COMMON_PATHS.Appointment,
    Ledger: COMMON_PATHS.Ledger,
  },
};

/** What a private link opens. It has one page where an account has tabs. */
export function GuestLayout(): ReactElement {
  return (
    <LinkedStack paths={PATHS}>
      <Stack.Screen name="Tabs" component={GuestHome} />
      <Stack.Screen name="Booked" component={Booked} />
      <Stack.Screen name="Appointment" component={AppointmentPage} />
      <Stack.Screen name="Ledger" component={Ledger} />
      {visitorRoutes}
    </LinkedStack>
  );
}
