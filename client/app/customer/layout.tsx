import type { ReactElement } from 'react';
import { COMMON_PATHS, commonRoutes } from '../common/layout';
import { RoleTabs, Tab } from '../common/tabs';
import { LinkedStack, Stack, type Paths } from '../navigation';
import { MyAppointments } from './appointments';
import { Booked } from './booking/booked';
import { Booking } from './booking/booking';
import { Discover } from './discover/discover';
import { Home } from './home/home';
import { Invite } from './invite';
import { Points } from './points';
import { ShopPage } from './shop-page/shop-page';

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
    ShopPage: 'shops/:shopId',
    Booking: 'shops/:shopId/book',
    Booked: 'booked/:appointmentId',
    Invite: 'invite/:code?',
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

export default function CustomerLayout(): ReactElement {
  return (
    <LinkedStack paths={PATHS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="ShopPage" component={ShopPage} />
      <Stack.Screen name="Booking" component={Booking} />
      <Stack.Screen name="Booked" component={Booked} />
      <Stack.Screen name="Invite" component={Invite} />
      {commonRoutes}
    </LinkedStack>
  );
}
