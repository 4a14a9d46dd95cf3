import { AppointmentPage } from './appointment/appointment';
import { Stack, type Paths } from '../navigation';

export const COMMON_PATHS: Paths['screens'] = {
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
  </Stack.Group>
);
