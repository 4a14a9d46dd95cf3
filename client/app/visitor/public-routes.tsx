import { MAIL_PATHS, mailRoutes } from '@/app/auth/mail-layout';
import { SignIn } from '@/app/auth/sign-in';
import { SignUp } from '@/app/auth/sign-up';
import { lazyScreen } from '@/app/lazy-screen';
import { type Paths, Stack } from '../navigation';

const PublicShop = lazyScreen(
  () => import('../customer/shop-page/shop-page'),
  'PublicShop',
);
const ShopPage = lazyScreen(
  () => import('../customer/shop-page/shop-page'),
  'ShopPage',
);
const Booking = lazyScreen(
  () => import('../customer/booking/booking'),
  'Booking',
);
const Discover = lazyScreen(
  () => import('../customer/discover/discover'),
  'Discover',
);
const Invitation = lazyScreen(() => import('./invitation'), 'Invitation');

export const PUBLIC_PATHS: Paths['screens'] = {
  PublicShop: 's/:slug',
  ShopPage: 'shops/:shopId',
  Booking: 'shops/:shopId/book',
};

/** A shop's page and its booking are the same screens with an account and without. */
export const publicRoutes = (
  <>
    <Stack.Screen name="PublicShop" component={PublicShop} />
    <Stack.Screen name="ShopPage" component={ShopPage} />
    <Stack.Screen name="Booking" component={Booking} />
  </>
);

export const VISITOR_PATHS: Paths['screens'] = {
  ...PUBLIC_PATHS,
  ...MAIL_PATHS,
  SignUp: 'sign-up',
  SignIn: 'sign-in',
  FindBarber: 'discover',
  Invite: 'invite/:code?',
};

export const visitorRoutes = (
  <>
    <Stack.Screen name="SignUp" component={SignUp} />
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="FindBarber" component={Discover} />
    <Stack.Screen name="Invite" component={Invitation} />
    {publicRoutes}
    {mailRoutes}
  </>
);
