import { expect, test } from 'vitest';
import { email } from './contract/accounts';
import { phone } from './contract/fields';
import { savedPhone } from './phones';

test.each([
  ['۰۷۷۰۰۹۰۰۱۲۳', '07700900123'],
  ['+44 020 7946 0123', '+442079460123'],
  ['(+44) (0)20 7946 0123', '+442079460123'],
  ['+39 06 6982 0123', '+390669820123'],
  ['202-555-0143 ext. 12', '2025550143;ext=12'],
])('the phone %s is saved as %s', (typed, saved) => {
  expect(savedPhone(phone.parse(typed))).toBe(saved);
});

test('two numbers in one ask', () => {
  expect(phone.safeParse('9876 5432 / 33').error?.message).toContain(
    'two phone numbers',
  );
});

test.each([
  ['sam@example', undefined],
  ['\u202asam@example.org\u202c', 'sam@example.org'],
  ['sam@bücher.example', 'sam@bücher.example'],
])('the new address %s', (typed, saved) => {
  expect(email.safeParse(typed).data).toBe(saved);
});
