import { Stack, type Paths } from '../navigation';
import { ConfirmEmail } from './confirm-email';
import { RequestLink } from './request-link';
import { SignInLink } from './sign-in-link';

export const MAIL_PATHS: Paths['screens'] = {
  RequestLink: 'email-link',
  SignInLink: 'link',
  ConfirmEmail: 'confirm-email',
};

/** A mailed link opens whether or not someone is signed in. */
export const mailRoutes = (
  <>
    <Stack.Screen name="RequestLink" component={RequestLink} />
    <Stack.Screen name="SignInLink" component={SignInLink} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmail} />
  </>
);
