import { AppointmentPage } from './appointment/appointment';
import { MAIL_PATHS, mailRoutes } from '../auth/mail-layout';
import { Stack, type Paths } from '../navigation';
import { Credits } from './credits';
import { DeleteAccount } from './delete-account';
import { EditDetails } from './edit-details';
import { Inbox } from './inbox';
import { NotificationSettings } from './notification-settings';
import { Password } from './password';
import { Ledger } from './ledger/ledger';

export const COMMON_PATHS: Paths['screens'] = {
  ...MAIL_PATHS,
  Appointment: 'appointments/:appointmentId',
  Ledger: 'points/:shopId/:customerId',
  Inbox: 'inbox',
  EditDetails: 'profile/details',
  Notifications: 'profile/notifications',
  Password: 'profile/password',
  Credits: 'profile/credits',
  DeleteAccount: 'profile/delete',
};

/** The screens that both roles have. */
export const commonRoutes = (
  <Stack.Group>
    <Stack.Screen name="Appointment" component={AppointmentPage} />
    <Stack.Screen name="Inbox" component={Inbox} />
    <Stack.Screen name="EditDetails" component={EditDetails} />
    <Stack.Screen name="Notifications" component={NotificationSettings} />
    <Stack.Screen name="Password" component={Password} />
    <Stack.Screen name="Credits" component={Credits} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
    {mailRoutes}
    <Stack.Screen name="Ledger" component={Ledger} />
  </Stack.Group>
);
