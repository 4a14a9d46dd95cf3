import { describe, expect, test } from 'vitest';
import { readClockTime } from './clock-time';
import { weeklyBlocks } from './contract/availability';
import { name, phone } from './contract/fields';
import { inviteCode } from './contract/invites';
import { formatMoney, priceText, readPrice } from './money';

describe('a price', () => {
  test.each([
    ['12.5', 'USD', 1250],
    ['12,50', 'USD', 1250],
    [' $12.50 ', 'USD', 1250],
    ['12', 'USD', 1200],
    ['12.', 'USD', 1200],
    ['.5', 'USD', 50],
    ['0', 'USD', 0],
    ['19.99', 'USD', 1999],
    ['1,250.00', 'USD', 125000],
    ['1.250,00 €', 'EUR', 125000],
    ['1 250,5', 'EUR', 125050],
    ['R$ 45,00', 'BRL', 4500],
    ["CHF 1'250.50", 'CHF', 125050],
    ['45 zł', 'PLN', 4500],
    ['1,50,000', 'INR', 15000000],
    ['¥3,000', 'JPY', 3000],
    ['３０００円', 'JPY', 3000],
    ['3000.00', 'JPY', 3000],
    ['2.500', 'KWD', 2500],
  ])('typed as %s in %s is %i', (typed, currency, cents) => {
    expect(readPrice(typed, currency)).toEqual({ cents });
    expect(readPrice(priceText(cents, currency), currency)).toEqual({ cents });
  });

  test.each([
    ['1,250', 'USD', /two ways/],
    ['12.5055', 'USD', /at most 2 decimals/],
    ['30.5', 'JPY', /no decimals/],
    ['-5', 'USD', /negative/],
    ['10-15', 'USD', /such as 12.50/],
    ['1.2.3', 'USD', /such as/],
    ['5k', 'USD', /not part of a price/],
    ['', 'USD', /such as/],
  ])(
    'typed as "%s" in %s is refused with the cause',
    (typed, currency, problem) => {
      expect(readPrice(typed, currency)).toEqual({
        problem: expect.stringMatching(problem),
      });
    },
  );

  test("is shown in its currency's minor unit", () => {
    expect([
      formatMoney(3000, 'JPY', 'en-US'),
      formatMoney(3000, 'USD', 'en-US'),
    ]).toEqual(['¥3,000', '$30.00']);
  });
});

describe('a time', () => {
  test.each([
    ['9', '09:00'],
    ['9:00', '09:00'],
    ['0900', '09:00'],
    ['930', '09:30'],
    ['9.30', '09:30'],
    ['9h30', '09:30'],
    ['17h', '17:00'],
    ['09:00:00', '09:00'],
    ['5pm', '17:00'],
    ['5:30 P.M.', '17:30'],
    ['12am', '00:00'],
    ['12 pm', '12:00'],
    ['Noon', '12:00'],
    ['24:00', '24:00'],
    ['9.5', null],
    ['9:60', null],
    ['24:01', null],
    ['13pm', null],
    ['', null],
  ])('typed as "%s" is %s', (typed, time) => {
    expect(readClockTime(typed)).toBe(time);
  });

  test('that overlaps another on its weekday is refused beside its field', () => {
    const { error } = weeklyBlocks.safeParse([
      { weekday: 1, startTime: '9', endTime: '1pm' },
      { weekday: 2, startTime: '12', endTime: '5pm' },
      { weekday: 1, startTime: '12', endTime: '5pm' },
    ]);
    expect(error?.issues).toMatchObject([
      { path: [2, 'startTime'], message: expect.stringMatching(/overlap/) },
    ]);
  });
});

test.each([
  ['(202) 555-0123', '2025550123'],
  ['202.555.0123', '2025550123'],
  ['\u202a+1 202\u2011555\u20110123\u202c', '+12025550123'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  [' ', null],
])('a phone typed as "%s" is %s', (typed, clean) => {
  expect(phone.parse(typed)).toBe(clean);
});

test('a name is tidied, and counted in characters', () => {
  expect(name.parse('  Jose\u0301 \t Silva ')).toBe('José Silva');
  expect(name.safeParse('𠮷'.repeat(80)).success).toBe(true);
  for (const refused of [
    '𠮷'.repeat(81),
    ' ',
    '\u200b',
    'a\u0000',
    'a\ud800',
  ]) {
    expect(name.safeParse(refused).success).toBe(false);
  }
});

test.each([
  'abcd2345',
  ' ABCD 2345 ',
  'abcd–2345',
  'https://barbershop.example/invite/ABCD2345',
])('an invite code typed as "%s" is read', (typed) =>
  expect(inviteCode.parse(typed)).toBe('ABCD2345'),
);
