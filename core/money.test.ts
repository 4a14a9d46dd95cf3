import { expect, test } from 'vitest';
import { centsPerUnit, formatMoney, readPrice } from './money';

test.each([
  ['Rp 50.000', 'IDR', 50_000],
  ['25.000', 'COP', 25_000],
  ['10,000', 'IQD', 10_000],
  ['35.-', 'CHF', 35],
  ['25,-', 'EUR', 25],
  ['25€50', 'EUR', 25.5],
  ['35 reais', 'BRL', 35],
  ['25 euros', 'EUR', 25],
  ['350 Kč', 'CZK', 350],
  ['50元', 'CNY', 50],
  ['¥3,000-', 'JPY', 3000],
  ['1 490,00 руб.', 'RUB', 1490],
  ['١٥٠', 'EGP', 150],
])('%s in %s is %d', (typed, currency, units) => {
  expect(readPrice(typed, currency)).toEqual({
    cents: units * centsPerUnit(currency),
  });
});

test.each([
  ['12 50', 'USD'],
  ['50rb', 'IDR'],
  ['25 mil', 'COP'],
  ['20k', 'USD'],
  ['50¢', 'USD'],
  ['$30', 'JPY'],
])('%s in %s asks', (typed, currency) => {
  expect(readPrice(typed, currency)).toEqual({ problem: expect.any(String) });
});

test.each(['IDR', 'COP', 'IQD'])('%s is shown with no decimals', (currency) => {
  expect(formatMoney(25_000 * centsPerUnit(currency), currency)).toMatch(
    /25,000$/,
  );
});
