import { MAIL_PATHS, mailRoutes } from '../auth/mail-layout';
import { type Paths, Stack } from '../navigation';
import { CalendarFeed } from './calendar-feed';
import { ChangeEmail } from './change-email';
import { Credits } from './credits';
import { DeleteAccount } from './delete-account';
import { EditDetails } from './edit-details';
import { Inbox } from './inbox';
import { Invite } from './invite';
import { Ledger } from './ledger/ledger';
import { NotificationSettings } from './notification-settings';
import { Password } from './password';
export const COMMON_PATHS: Paths['screens'] = {
  ...MAIL_PATHS,
  Appointment: 'appointments/:appointmentId',
  Ledger: 'points/:shopId/:customerId',
  Inbox: 'inbox',
  EditDetails: 'profile/details',
  Notifications: 'profile/notifications',
  Password: 'profile/password',
  Credits: 'profile/credits',
  ChangeEmail: 'profile/email',
  CalendarFeed: 'profile/calendar',
  Invite: 'invite/:code?',
  DeleteAccount: 'profile/delete',
};

/** The screens that both roles have. */
export const commonRoutes = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={Inbox} />
    <Stack.Screen name="EditDetails" component={EditDetails} />
    <Stack.Screen name="Notifications" component={NotificationSettings} />
    <Stack.Screen name="Password" component={Password} />
    <Stack.Screen name="Credits" component={Credits} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmail} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeed} />
    <Stack.Screen name="Invite" component={Invite} />
    {mailRoutes}
    <Stack.Screen name="Ledger" component={Ledger} />
  </Stack.Group>
);
