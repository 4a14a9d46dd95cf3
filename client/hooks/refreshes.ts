import type { CallName } from '@barbershop/core/contract';
import { accountCalls } from '@barbershop/core/contract/accounts';
import { appointmentCalls } from '@barbershop/core/contract/appointments';
import { availabilityCalls } from '@barbershop/core/contract/availability';
import { bookCalls } from '@barbershop/core/contract/book';
import { customerCalls } from '@barbershop/core/contract/customers';
import { inviteCalls } from '@barbershop/core/contract/invites';
import { photoCalls } from '@barbershop/core/contract/photos';
import { pointsCalls } from '@barbershop/core/contract/points';
import { serviceCalls } from '@barbershop/core/contract/services';
import { shopCalls } from '@barbershop/core/contract/shops';
import { teamCalls } from '@barbershop/core/contract/team';
import { transferCalls } from '@barbershop/core/contract/transfers';
import { visitorCalls } from '@barbershop/core/contract/visitors';
import { waitlistCalls } from '@barbershop/core/contract/waitlist';

const BOOK: CallName[] = [
  'listAppointments',
  'readAppointment',
  'readAppointmentBrief',
  'countAppointments',
  'listDays',
  'listSlots',
  'listBookingWarnings',
  'listWaits',
  'readTakings',
  'discoverShops',
];
const SHOP: CallName[] = [
  'listMyShops',
  'readShop',
  'readPublicShop',
  'searchShops',
];
const CUSTOMERS: CallName[] = [
  'listCustomers',
  'readCustomer',
  'listPointsGroup',
];
/** Balances also show on appointments, shops and customers. */
const POINTS: CallName[] = [
  ...SHOP,
  ...CUSTOMERS,
  'readLedger',
  'listPointsCards',
  'readPointsOverview',
  'listAppointments',
  'readAppointment',
];
const HOURS: CallName[] = [
  ...BOOK,
  ...SHOP,
  'readHours',
  'listOpenings',
  'listStaff',
  'listTimeOff',
];

const BY_SUBJECT: [subjects: object[], reads: CallName[]][] = [
  [
    [
      appointmentCalls,
      bookCalls,
      customerCalls,
      inviteCalls,
      visitorCalls,
      transferCalls,
    ],
    [...BOOK, ...POINTS, 'readProfile'],
  ],
  [[availabilityCalls, teamCalls], HOURS],
  [[pointsCalls], POINTS],
  [[waitlistCalls], ['listWaits', ...SHOP]],
  [[serviceCalls], [...HOURS, 'listServices']],
  [[shopCalls], [...HOURS, ...POINTS, 'listServices', 'readProfile']],
  [
    [accountCalls, photoCalls],
    [...SHOP, 'readProfile', 'listStaff', 'readInbox', 'discoverShops'],
  ],
];

/** The reads that a write can change, going by its subject. */
export function readsChangedBy(write: CallName): CallName[] {
  return (
    BY_SUBJECT.find(([subjects]) =>
      subjects.some((calls) => write in calls),
    )?.[1] ?? []
  );
}
