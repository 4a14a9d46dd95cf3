import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { type Call, file } from './call';
import { calendarDate, line, toggle, uuid } from './fields';
import { inShop } from './shops';

export const CUSTOMER_COLUMNS = [
  'id',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'mobile',
  'phone',
  'email',
  'notes',
  'points',
  'blocked',
] as const;
export const VISIT_COLUMNS = [
  'name',
  'firstName',
  'lastName',
  'mobile',
  'phone',
  'date',
  'time',
  'endTime',
  'length',
  'service',
  'barber',
  'status',
] as const;
export type Meaning = (typeof CUSTOMER_COLUMNS | typeof VISIT_COLUMNS)[number];

export const EXPORT_SUBJECTS = ['customers', 'appointments', 'points'] as const;
export type ExportSubject = (typeof EXPORT_SUBJECTS)[number];

const meaning = z
  .enum(
    [...new Set([...CUSTOMER_COLUMNS, ...VISIT_COLUMNS])],
    fault('This is not a known kind of column'),
  )
  .nullable();

const upload = inShop.extend({
  id: uuid.optional(),
  fileName: line(phrase('File name'), 255),
  data: z.string(fault('Choose a file')).describe('The file, in base64'),
  columns: z
    .array(meaning)
    .max(LIMITS.importColumns)
    .optional()
    .describe(
      'What each column holds, or null to leave it out. Matched by heading unless given',
    ),
  dryRun: toggle.optional().describe('Answer, and change nothing'),
});

const report = z.object({
  added: z.number(),
  matched: z.number().describe('Already there'),
  problems: z.array(z.object({ row: z.number(), message: z.string() })),
  columns: z.array(
    z.object({ heading: z.string(), example: z.string(), meaning }),
  ),
  firstRows: z.array(z.array(z.string())).describe('As they were read'),
});
export type ImportReport = z.infer<typeof report>;

export const transferCalls = {
  importCustomers: {
    method: 'POST',
    path: '/shops/:shopId/imports/customers',
    access: 'owner',
    summary: 'Add guests from CSV, TSV, .xlsx, vCard or plain text',
    input: upload,
    output: report,
  },
  importAppointments: {
    method: 'POST',
    path: '/shops/:shopId/imports/appointments',
    access: 'owner',
    summary:
      'Add future bookings from an .ics file, or a sheet with a date, a time and a name',
    input: upload.extend({
      serviceId: uuid.optional().describe('For rows that name none'),
      staffId: uuid.optional(),
      dateOrder: z
        .enum(['day-first', 'month-first'])
        .optional()
        .describe(
          'Asked for with `date_order_needed` where the dates could be either',
        ),
    }),
    output: report,
  },
  exportSheet: {
    method: 'GET',
    path: '/shops/:shopId/exports/:subject',
    access: 'owner',
    summary:
      "Download customers, appointments or points as CSV, with times in the shop's zone",
    input: inShop.extend({
      subject: z.enum(
        EXPORT_SUBJECTS,
        fault('Choose customers, appointments or points'),
      ),
      from: calendarDate.optional(),
      to: calendarDate.optional(),
    }),
    output: file,
  },
} satisfies Record<string, Call>;
