import { phrase, spokenLanguage, worded, type Phrase } from './language/phrase';
import { LIMITS } from './limits';
import { isSignOf } from './money-signs';
import { plainText } from './typed-text';

// ISO 4217's exponents. Intl's differ between devices, and a stored price must not.
const NO_MINOR_UNIT =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND';
/** These have a minor unit on paper, and no coin for it. */
const PRICED_WHOLE =
  'AFN ALL AMD COP CRC GYD HUF IDR IQD IRR KHR KPW KZT LAK LBP MGA MMK MNT PKR RSD SOS SYP TWD TZS UZS YER';

function minorDigits(currency: string): number {
  if (NO_MINOR_UNIT.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** How many of what is stored make one dollar, yen or dinar. */
export function centsPerUnit(currency: string): number {
  return 10 ** minorDigits(currency);
}

export function writesDecimalComma(): boolean {
  return (0.5).toLocaleString(spokenLanguage()).includes(',');
}

function usualDigits(currency: string): number {
  return PRICED_WHOLE.includes(currency) ? 0 : minorDigits(currency);
}

function shownDigits(cents: number, currency: string): number {
  const isWhole = cents % centsPerUnit(currency) === 0;
  return isWhole ? usualDigits(currency) : minorDigits(currency);
}

/** Building a formatter costs far more than using one. */
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(
  cents: number,
  currency: string,
  locale = spokenLanguage(),
): string {
  const digits = shownDigits(cents, currency);
  const key = `${currency} ${locale} ${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / centsPerUnit(currency));
}

/** A price as it goes into a text field; `readPrice` reads it back. */
export function priceText(cents: number, currency: string): string {
  const digits = shownDigits(cents, currency);
  const text = (cents / centsPerUnit(currency)).toFixed(digits);
  // A comma before three decimals would read as thousands.
  return writesDecimalComma() && digits === 2 ? text.replace('.', ',') : text;
}

export type ReadPrice = { cents: number } | { problem: string };

/** The dash of `35.-`, `¥3,000-` and `500/=`, which says that no cents follow. */
const CLOSING_DASH = /(\d) ?(?:[.,:]?\p{Pd}{1,2}|\/[=-])(?=\D*$)/u;
/** The sign of `25€50` stands for the decimal mark. */
const SIGN_AS_MARK = /^(\d+) ?([^\d\s.,'’\p{Pd}]+) ?(\d\d)$/u;
const FIGURE = /(?:(?<![\p{L}/])[.,])?\d(?:[\d.,'’ ]*\d)?/u;
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');
const signsAround = (text: string): string[] =>
  text
    .toLowerCase()
    .split(FIGURE)
    .map((sign) => sign.replace(/[\s.,"״]/g, ''));

function unreadable(currency: string): Phrase {
  const units = usualDigits(currency) ? 12.5 : 3000;
  const example = priceText(units * centsPerUnit(currency), currency);
  return phrase('Enter a price such as {example}', { example });
}

function readFigure(figure: string, currency: string): number | Phrase {
  const digits = minorDigits(currency);
  if (GROUPED.test(figure)) {
    const thousands = digitsOf(figure);
    const mark = figure.replace(/\d/g, '');
    if (usualDigits(currency) === 0 || (mark !== '.' && mark !== ','))
      return Number(thousands) * centsPerUnit(currency);
    if (digits === 2 || mark === ',') {
      const cents = Number(figure.replace(',', '.')) * centsPerUnit(currency);
      return phrase(
        '{figure} could be read two ways. Type {thousands} or {decimal}',
        { figure, thousands, decimal: priceText(Math.round(cents), currency) },
      );
    }
  }
  const [, whole = figure, fraction = ''] =
    /^(.*)[.,](\d+)$/.exec(figure) ?? [];
  if (/\D/.test(whole) && !GROUPED.test(whole)) return unreadable(currency);
  if (/[1-9]/.test(fraction.slice(digits))) {
    return phrase(
      'A price in {currency} has {digits, plural, =0 {no decimals} other {at most # decimals}}',
      { currency, digits },
    );
  }
  return Number(
    digitsOf(whole) + fraction.padEnd(digits, '0').slice(0, digits),
  );
}

function readCents(typed: string, currency: string): number | Phrase {
  const text = plainText(typed)
    .replace(CLOSING_DASH, '$1')
    .replace(SIGN_AS_MARK, '$1.$3$2');
  if (/^\D*[\p{Pd}−]/u.test(text)) return phrase('A price cannot be negative');
  const figure = FIGURE.exec(text)?.[0];
  const signs = signsAround(text);
  if (!figure || signs.length > 2) return unreadable(currency);
  const shown = signsAround(plainText(formatMoney(0, currency)));
  const sign = signs.find(
    (each) => !shown.includes(each) && !isSignOf(currency, each),
  );
  if (sign) {
    return phrase(
      '“{sign}” is not part of a price in {currency}. Type the whole amount in figures',
      { sign, currency },
    );
  }
  const cents = readFigure(figure, currency);
  if (typeof cents !== 'number' || cents <= LIMITS.priceCents) return cents;
  const most = formatMoney(LIMITS.priceCents, currency);
  return phrase('A price can be at most {most}', { most });
}

/** Reads `12.5`, `12,50`, `$12.50`, `25 euros` or, in yen, `3,000`. Whatever is in doubt asks. */
export function readPrice(typed: string, currency: string): ReadPrice {
  const read = readCents(typed, currency);
  return typeof read === 'number' ? { cents: read } : { problem: worded(read) };
}
