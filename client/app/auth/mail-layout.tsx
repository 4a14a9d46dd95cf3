import { PrivateLink } from '@/app/visitor/private-link';
import { type Paths, Stack } from '../navigation';
import { ConfirmEmail } from './confirm-email';
import { RequestLink } from './request-link';
import { SignInLink } from './sign-in-link';
import { Unsubscribe } from './unsubscribe';

export const MAIL_PATHS: Paths['screens'] = {
  RequestLink: 'email-link',
  SignInLink: 'link',
  ConfirmEmail: 'confirm-email',
  PrivateLink: 'g',
  Unsubscribe: 'unsubscribe',
};

/** A mailed link opens whether or not someone is signed in. */
export const mailRoutes = (
  <>
    <Stack.Screen name="RequestLink" component={RequestLink} />
    <Stack.Screen name="SignInLink" component={SignInLink} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmail} />
    <Stack.Screen name="PrivateLink" component={PrivateLink} />
    <Stack.Screen name="Unsubscribe" component={Unsubscribe} />
  </>
);
