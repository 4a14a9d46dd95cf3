import { expect, test } from 'vitest';
import {
  readClockTime,
  readFormRange,
  readFormTime,
  readLength,
} from './clock-time';

const NINE_TO_SIX = [{ startTime: '09:00', endTime: '18:00' }];

test.each([
  ['12 noon', '12:00'],
  ['meio-dia', '12:00'],
  ['9 Uhr', '09:00'],
  ['9 Uhr 30', '09:30'],
  ['18hs', '18:00'],
  ['9h30min', '09:30'],
  ['९:३०', '09:30'],
  ['\u202d9:30\u202c', '09:30'],
  ['3:30', '03:30'],
  ['3 noon', null],
])('the API reads the time "%s" as %s', (typed, time) => {
  expect(readClockTime(typed)).toBe(time);
});

test.each([
  ['1', '13:00'],
  ['3:30', '15:30'],
  ['8:30', '08:30'],
  ['6:30', '18:30'],
  ['10', '10:00'],
  ['12', '12:00'],
  ['03:30', '03:30'],
  ['3:30am', '03:30'],
  ['soon', null],
])('a form reads "%s" as %s in a shop open from 9 to 6', (typed, time) => {
  expect(readFormTime(typed, NINE_TO_SIX)).toBe(time);
});

test('a form reads a bare time by an evening shop’s own hours', () => {
  expect(readFormTime('9', [{ startTime: '16:00', endTime: '23:00' }])).toBe(
    '21:00',
  );
});

test.each([
  ['9', '5', '09:00', '17:00'],
  ['9', '11', '09:00', '11:00'],
  ['9', '9', '09:00', '21:00'],
  ['7', '3', '07:00', '15:00'],
  ['2', '6', '14:00', '18:00'],
  ['20', '2', '20:00', '02:00'],
  ['9', '05:00', '09:00', '05:00'],
  ['', '5', null, '17:00'],
])('hours from "%s" to "%s" are %s–%s', (from, to, startTime, endTime) => {
  expect(readFormRange({ startTime: from, endTime: to })).toEqual({
    startTime,
    endTime,
  });
});

test.each([
  ['30', 30],
  ['30 min', 30],
  ['30.0', 30],
  ['٤٥', 45],
  ['1h30', 90],
  ['1 h 30 min', 90],
  ['1 hora e 15 minutos', 75],
  ['1:30', 90],
  ['1,5h', 90],
  ['2 hours', 120],
  ['1.30 h', null],
  ['1.5', null],
  ['1 30', null],
  ['1h75', null],
  ['-5', null],
  ['', null],
])('the length "%s" is %s minutes', (typed, minutes) => {
  expect(readLength(typed)).toBe(minutes);
});
