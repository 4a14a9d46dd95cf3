import type { ReactElement } from 'react';
import { PUBLIC_PATHS, publicRoutes } from '@/app/visitor/public-routes';
import { COMMON_PATHS, commonRoutes } from '../common/layout';
import { RoleTabs, Tab } from '../common/tabs';
import { LinkedStack, type Paths, Stack } from '../navigation';
import { AppointmentPage } from './appointment';
import { MyAppointments } from './appointments';
import { Booked } from './booking/booked';
import { Discover } from './discover/discover';
import { Home } from './home/home';
import { Points } from './points';

const PATHS: Paths = {
  initialRouteName: 'Tabs',
  screens: {
    ...COMMON_PATHS,
    Tabs: {
      screens: {
        Home: 'home',
        Discover: 'discover',
        Appointments: 'appointments',
        Points: 'points',
        Profile: 'profile',
      },
    },
    ...PUBLIC_PATHS,
    Booked: 'booked/:appointmentId',
  },
};

function CustomerTabs(): ReactElement {
  return (
    <RoleTabs>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Discover" component={Discover} />
      <Tab.Screen name="Appointments" component={MyAppointments} />
      <Tab.Screen name="Points" component={Points} />
    </RoleTabs>
  );
}

export function CustomerLayout(): ReactElement {
  return (
    <LinkedStack paths={PATHS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      {publicRoutes}
      <Stack.Screen name="Booked" component={Booked} />
      <Stack.Screen name="Appointment" component={AppointmentPage} />
      {commonRoutes}
    </LinkedStack>
  );
}
