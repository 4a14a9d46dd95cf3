import * as z from 'zod';
import { fault } from '../language/phrase';
import { LIMITS } from '../limits';
import { timeOffNote, weeklyBlocks } from './availability';
import { type Call, listOf, nothing } from './call';
import { instant, name, toggle, uuid } from './fields';
import { invite } from './invites';
import { inShop } from './shops';
import { timeOff } from './slots';

export const staffMember = z.object({
  id: uuid,
  name: z.string(),
  photoUrl: z.string().nullable(),
  serviceIds: z
    .array(uuid)
    .nullable()
    .describe('Null for all; none for a receptionist'),
  active: z.boolean(),
  isOwner: z.boolean(),
  gone: z.boolean().describe('They deleted their account'),
  hasAccount: z.boolean().optional().describe('Only the team is told'),
  blocks: z
    .array(
      z.object({
        weekday: z.number(),
        startTime: z.string(),
        endTime: z.string(),
      }),
    )
    .nullable()
    .optional()
    .describe(
      "Their own weekly hours, or null for the shop's. Only the team is told",
    ),
});
export type StaffMember = z.infer<typeof staffMember>;

const chosenServices = z
  .array(uuid, fault('Give a list of services'))
  .max(LIMITS.servicesPerShop)
  .nullable();
const oneBarber = z.object({ staffId: uuid });

export const teamCalls = {
  addStaff: {
    method: 'POST',
    path: '/shops/:shopId/staff',
    access: 'owner',
    summary: 'Add a barber, who needs no account',
    input: inShop.extend({
      name,
      serviceIds: chosenServices.optional(),
      id: uuid.optional(),
    }),
    output: staffMember,
  },
  editStaff: {
    method: 'PATCH',
    path: '/staff/:staffId',
    access: 'owner',
    summary:
      'Change a barber. `active: false` has them leave, once they have no future appointment',
    input: oneBarber.extend({
      name: name.optional(),
      serviceIds: chosenServices.optional(),
      active: toggle.optional(),
      expectedServiceIds: chosenServices
        .optional()
        .describe('Refused with `changed_elsewhere` if the saved ones differ'),
    }),
    output: staffMember,
  },
  setStaffHours: {
    method: 'PUT',
    path: '/staff/:staffId/hours',
    access: 'owner',
    summary:
      'Give a barber weekly hours of their own, keeping every appointment',
    input: oneBarber.extend({ blocks: weeklyBlocks }),
    output: nothing,
  },
  clearStaffHours: {
    method: 'DELETE',
    path: '/staff/:staffId/hours',
    access: 'owner',
    summary: "Return a barber to the shop's hours",
    input: oneBarber,
    output: nothing,
  },
  takeTimeOff: {
    method: 'POST',
    path: '/staff/:staffId/time-off',
    access: 'staff',
    summary:
      'Add time off, keeping every appointment. Staff add only their own',
    input: oneBarber.extend({
      startAt: instant,
      endAt: instant,
      note: timeOffNote.optional(),
      id: uuid.optional(),
    }),
    output: z.object({ id: uuid }),
  },
  dropTimeOff: {
    method: 'DELETE',
    path: '/time-off/:timeOffId',
    access: 'staff',
    summary: 'Remove time off. Staff remove only their own',
    input: z.object({ timeOffId: uuid, id: uuid.optional() }),
    output: nothing,
  },
  inviteStaff: {
    method: 'POST',
    path: '/staff/:staffId/invites',
    access: 'owner',
    summary:
      "Make the single-use code with which a barber's account takes this chair",
    input: oneBarber,
    output: invite,
  },
  listStaff: {
    method: 'GET',
    path: '/shops/:shopId/staff',
    access: 'anyone',
    guests: true,
    summary:
      'List the team, the owner first; its members also see who has left',
    input: inShop,
    output: listOf(staffMember),
  },
  listTimeOff: {
    method: 'GET',
    path: '/shops/:shopId/time-off',
    access: 'staff',
    summary:
      'List the time off that touches a period, from now on unless given',
    input: inShop.extend({ from: instant.optional(), to: instant.optional() }),
    output: listOf(timeOff),
  },
} satisfies Record<string, Call>;
