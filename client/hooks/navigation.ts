import type { CalendarDate } from '@barbershop/core/calendar-date';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Parameters travel in the address, so each is a string. */
export type TabRoutes = {
  Agenda: { date?: CalendarDate } | undefined;
  Customers: undefined;
  Shop: undefined;

  Home: undefined;
  Discover: undefined;
  Appointments: undefined;
  Points: undefined;

  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RequestLink: { email?: string } | undefined;
  RoleChoice: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Wizard: undefined;
  BookSomeoneIn:
    | {
        startAt?: string;
        date?: CalendarDate;
        customerId?: string;
        serviceIds?: string;
        staffId?: string;
      }
    | undefined;
  BarberMove: { appointmentId: string };
  CustomerDetail: { customerId: string };
  Services: undefined;
  Hours: undefined;
  ShopSettings: undefined;
  ShopLink: { isNew?: 'true' } | undefined;
  Team: undefined;
  Barber: { staffId: string };
  Takings: undefined;
  Transfer: undefined;
  Import: { subject: 'customers' | 'appointments' };
  ShopLocation: undefined;
  PointsProgram: undefined;
  PointsOverview: undefined;

  ShopPage: { shopId: string };
  /** With `appointmentId`, that appointment is being moved. */
  Booking: {
    shopId: string;
    serviceId?: string;
    /** With commas between. */
    serviceIds?: string;
    staffId?: string;
    date?: CalendarDate;
    startAt?: string;
    appointmentId?: string;
  };
  Booked: { appointmentId: string };
  Invite: { code?: string } | undefined;

  PublicShop: { slug: string };
  FindBarber: undefined;
  /** With `keep`, its visits go into the account that was just made for them. */
  PrivateLink: { keep?: 'true' } | undefined;
  Unsubscribe: { code?: string } | undefined;
  ChangeEmail: undefined;
  CalendarFeed: undefined;

  Appointment: { appointmentId: string };
  Ledger: { shopId: string; customerId: string };
  Inbox: undefined;
  EditDetails: undefined;
  Notifications: undefined;
  /** After a mailed link, which may have cleared the old password. */
  Password: { after?: 'link' | 'clearing' } | undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  SignInLink: { code?: string } | undefined;
  ConfirmEmail: { code?: string } | undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

/** The props of the screen registered under `Name`. */
export interface RouteProps<Name extends keyof (StackRoutes & TabRoutes)> {
  route: RouteProp<StackRoutes & TabRoutes, Name>;
  navigation: AppNavigation;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Goes to a tab from anywhere, closing the screens on top of the tabs. */
export function useOpenTab(): <Tab extends keyof TabRoutes>(
  tab: Tab,
  params?: TabRoutes[Tab],
) => void {
  const navigation = useAppNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', { screen, params } as StackRoutes['Tabs'], {
      pop: true,
    });
}
