import type { ReactElement } from 'react';
import { ShopLink } from '@/app/barber/link/shop-link';
import { TakingsPage } from '@/app/barber/takings/takings-page';
import { BarberPage } from '@/app/barber/team/barber-page';
import { TeamList } from '@/app/barber/team/team-list';
import { ImportPage } from '@/app/barber/transfer/import-page';
import { Transfer } from '@/app/barber/transfer/transfer';
import { VisitPage } from '@/app/barber/visit/visit-page';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import { useWaitingCount } from '@/hooks/agenda';
import { OwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { COMMON_PATHS, commonRoutes } from '../common/layout';
import { RoleTabs, Tab } from '../common/tabs';
import { LinkedStack, type Paths, Stack } from '../navigation';
import { Agenda } from './agenda/agenda';
import { BarberMove } from './book/barber-move';
import { BookSomeoneIn } from './book/book-someone-in';
import { CustomerDetail } from './customers/customer-detail';
import { Customers } from './customers/customers';
import { OpeningHours } from './hours/opening-hours';
import { PointsOverview } from './points/points-overview';
import { PointsProgram } from './points/points-program';
import { Services } from './services/services';
import { ShopLocation } from './shop-location';
import { ShopMenu } from './shop/shop-menu';
import { ShopSettings } from './shop/shop-settings';
import { Wizard } from './wizard/wizard';

const WIZARD_PATHS: Paths = {
  initialRouteName: 'Wizard',
  screens: { ...COMMON_PATHS, Wizard: 'setup' },
};

const PATHS: Paths = {
  initialRouteName: 'Tabs',
  screens: {
    ...COMMON_PATHS,
    Tabs: {
      screens: {
        Agenda: 'agenda',
        Customers: 'customers',
        Shop: 'shop',
        Profile: 'profile',
      },
    },
    BookSomeoneIn: 'agenda/new',
    BarberMove: 'appointments/:appointmentId/move',
    CustomerDetail: 'customers/:customerId',
    Services: 'shop/services',
    ShopLink: 'shop/link',
    Takings: 'shop/takings',
    Team: 'shop/team',
    Barber: 'shop/team/:staffId',
    Transfer: 'shop/transfer',
    Import: 'shop/import/:subject',
    Hours: 'shop/hours',
    ShopSettings: 'shop/settings',
    ShopLocation: 'shop/location',
    PointsProgram: 'shop/points',
    PointsOverview: 'shop/points/overview',
  },
};

const ownerRoutes = (
  <>
    <Stack.Screen name="PointsProgram" component={PointsProgram} />
    <Stack.Screen name="PointsOverview" component={PointsOverview} />
    <Stack.Screen name="Hours" component={OpeningHours} />
    <Stack.Screen name="Services" component={Services} />
    <Stack.Screen name="ShopSettings" component={ShopSettings} />
    <Stack.Screen name="ShopLocation" component={ShopLocation} />
    <Stack.Screen name="Team" component={TeamList} />
    <Stack.Screen name="Barber" component={BarberPage} />
    <Stack.Screen name="Transfer" component={Transfer} />
    <Stack.Screen name="Import" component={ImportPage} />
  </>
);

function BarberTabs(): ReactElement {
  const tabBarBadge = useWaitingCount();
  return (
    <RoleTabs>
      <Tab.Screen name="Agenda" component={Agenda} options={{ tabBarBadge }} />
      <Tab.Screen name="Customers" component={Customers} />
      <Tab.Screen name="Shop" component={ShopMenu} />
    </RoleTabs>
  );
}

/** Asks in the foreground, since nothing can be shown until the shop is known. */
function AwaitingShop(): ReactElement {
  return (
    <Page>
      <MissingAnswer query={useCall('listMyShops', {})} />
    </Page>
  );
}

export default function BarberLayout(): ReactElement {
  const { data } = useCall('listMyShops', {}, { background: true });
  if (!data) return <AwaitingShop />;
  const shop = data.items[0] ?? null;
  return (
    <OwnShop value={shop}>
      {shop?.setUp ? (
        <LinkedStack key="open" paths={PATHS}>
          <Stack.Screen name="Tabs" component={BarberTabs} />
          <Stack.Screen name="BookSomeoneIn" component={BookSomeoneIn} />
          <Stack.Screen name="BarberMove" component={BarberMove} />
          <Stack.Screen name="Appointment" component={VisitPage} />
          <Stack.Screen name="CustomerDetail" component={CustomerDetail} />
          <Stack.Screen name="ShopLink" component={ShopLink} />
          <Stack.Screen name="Takings" component={TakingsPage} />
          {shop.isOwner && ownerRoutes}
          {commonRoutes}
        </LinkedStack>
      ) : (
        <LinkedStack key="wizard" paths={WIZARD_PATHS}>
          <Stack.Screen name="Wizard" component={Wizard} />
          {commonRoutes}
        </LinkedStack>
      )}
    </OwnShop>
  );
}
