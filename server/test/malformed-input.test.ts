import { CALL_NAMES, contract, type CallName } from '@barbershop/core/contract';
import {
  API_ROOT,
  pathParameters,
  type Call,
} from '@barbershop/core/contract/call';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, startWorld } from './world';

const world = await startWorld();

const cursor = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

const ODD_VALUES: unknown[] = [
  ...[
    undefined,
    null,
    true,
    false,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    ['a', 'b'],
  ],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfff',
    '\u202e',
    '💈'.repeat(80),
    'ﷺ'.repeat(80),
  ],
  ...[
    '%',
    '_',
    '\\',
    "';--",
    '(?[*',
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    NO_SUCH_ID,
  ],
  ...[
    0,
    -1,
    0.5,
    5e-324,
    90,
    -180,
    100_000,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 63,
    -1e308,
    'NaN',
    '1e999',
  ],
  ...[
    '2027-02-30',
    '2027-02-30T10:00:00Z',
    '0000-01-01',
    '1970-01-01',
    '2999-12-31',
    '24:00',
    '25:61',
  ],
  ...[
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999-23:59',
    '+275760-09-13T00:00:00Z',
  ],
  ...[
    1e300,
    2 ** 40,
    '\0',
    ['\0', NO_SUCH_ID],
    ['2027-02-30T10:00:00Z', NO_SUCH_ID],
  ].map(cursor),
  ...[
    ['0000-01-01T00:00:00Z', NO_SUCH_ID],
    [1e300, NO_SUCH_ID],
    [1e300, '\0', NO_SUCH_ID],
  ].map(cursor),
];

const RANGE = { startTime: '09:00', endTime: '12:00' };
/** A field takes the first of these that it accepts, unless it has a value by name. */
const PLAIN_VALUES = [
  ...[
    'Corner',
    'long enough',
    'sam@example.com',
    '2027-01-12',
    at(12, '11:00'),
    '09:00',
  ],
  ...[
    10,
    1,
    true,
    'UTC',
    'USD',
    '5550100',
    'barber',
    'confirmed',
    'ready',
    'upcoming',
    'full',
  ],
  ...[
    [{ weekday: 1, ...RANGE }],
    [RANGE],
    { fullName: 'Gil', phone: '5550100' },
    NO_SUCH_ID,
  ],
];

/** New people for each call, so that no call's damage or rate limit hides another's faults. */
async function sceneFor(call: Call) {
  const barber = await world.shop({ lat: 10, lng: 10 });
  const customer = await world.customer();
  const { shopId, serviceId } = barber;
  const booked = await customer.api.requestAppointment({
    serviceId,
    startAt: at(12, '09:00'),
  });
  const named: Record<string, unknown> = {
    shopId,
    serviceId,
    customerId: customer.id,
    appointmentId: booked.id,
    to: at(18, '00:00'),
    north: 10.1,
    east: 10.1,
    change: { blocks: [{ weekday: 1, ...RANGE }] },
  };
  const fields = Object.entries(call.input.shape);
  const plain = Object.fromEntries(
    fields.map(([key, field]) => [
      key,
      named[key] ??
        PLAIN_VALUES.find((value) => field.safeParse(value).success),
    ]),
  );
  const required = Object.fromEntries(
    fields
      .filter(([, field]) => !field.safeParse(undefined).success)
      .map(([key]) => [key, plain[key]]),
  );
  const callers = { member: [barber, customer], customer: [customer] }[
    call.access as string
  ] ?? [barber];
  return { plain, required, tokens: callers.map(({ token }) => token) };
}

/** Copies of `value` with `odd` in its place, or in the place of one part of it. */
function spoilt(value: unknown, odd: unknown): unknown[] {
  if (Array.isArray(value))
    return [odd, ...spoilt(value[0], odd).map((each) => [each])];
  if (typeof value !== 'object' || value === null) return [odd];
  return [
    odd,
    ...Object.entries(value).flatMap(([key, part]) =>
      spoilt(part, odd).map((each) => ({ ...value, [key]: each })),
    ),
  ];
}

/** Bytes as they are, so that a broken surrogate is not mended on the way. */
function escaped(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(
    String(text).replace(/\p{Cs}/gu, '\u{10ffff}'),
  ).replaceAll('%F4%8F%BF%BF', '%ED%A0%80');
}

async function faultOf(
  name: CallName,
  input: Record<string, unknown>,
  token: string,
) {
  const call: Call = contract[name];
  const path = call.path.replace(/:(\w+)/g, (_, key) => escaped(input[key]));
  const rest = Object.entries(input).filter(
    ([key, value]) =>
      value !== undefined && !pathParameters(call).includes(key),
  );
  const query = rest.flatMap(([key, value]) =>
    [value].flat().map((each) => `${key}=${escaped(each)}`),
  );
  const isRead = call.method === 'GET';
  const response = await fetch(
    `${world.origin}${API_ROOT}${path}?${isRead ? query.join('&') : ''}`,
    {
      method: call.method,
      headers: { authorization: `Bearer ${token}` },
      body: isRead ? undefined : JSON.stringify(Object.fromEntries(rest)),
    },
  );
  const body = await response.text();
  // Node itself turns away a URL of more than 16 KB.
  if (response.ok || response.status === 431) return [];
  if (response.status < 500 && JSON.parse(body).error.message) return [];
  return [
    `${response.status} for ${JSON.stringify(input, (_, part) => (typeof part === 'string' ? part.slice(0, 90) : part))}`,
  ];
}

test.each(CALL_NAMES)(
  '%s answers odd input without a fault of its own',
  async (name) => {
    const call: Call = contract[name];
    const { plain, required, tokens } = await sceneFor(call);
    const oneFieldOdd = Object.keys(plain).flatMap((key) =>
      ODD_VALUES.flatMap((odd) =>
        spoilt(plain[key], odd).map((value) => ({ ...required, [key]: value })),
      ),
    );
    // Then several at once, among those that pass their own field's check.
    const accepted = Object.entries(call.input.shape).map(([key, field]) => [
      key,
      fc.constantFrom(
        plain[key],
        ...(key.endsWith('Id')
          ? []
          : ODD_VALUES.filter((odd) => field.safeParse(odd).success)),
      ),
    ]);
    const mixed = fc.sample(fc.record(Object.fromEntries(accepted)), {
      seed: 30,
      numRuns: 5 * accepted.length,
    });

    const faults: string[] = [];
    for (const input of [required, plain, ...oneFieldOdd, ...mixed] as Record<
      string,
      unknown
    >[]) {
      // A valid wait is no fault, only slow.
      if (input.wait === 10) continue;
      for (const token of tokens)
        faults.push(...(await faultOf(name, input, token)));
      await world.backend.limits.callsByAddress.reset('127.0.0.1');
    }
    expect(faults).toEqual([]);
  },
);
