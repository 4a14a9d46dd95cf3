// ISO 4217's exponents. Intl's differ between devices, and a stored price must not.
const NO_MINOR_UNIT =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function minorDigits(currency: string): number {
  if (NO_MINOR_UNIT.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** Building a formatter costs far more than using one. */
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(
  cents: number,
  currency: string,
  locale?: string,
): string {
  const digits = minorDigits(currency);
  const key = `${currency} ${locale}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / 10 ** digits);
}

/** A price as it goes into a text field; `readPrice` reads it back. */
export function priceText(cents: number, currency: string): string {
  const digits = minorDigits(currency);
  return (cents / 10 ** digits).toFixed(digits);
}

export type ReadPrice = { cents: number } | { problem: string };

const SIGN_AROUND_AMOUNT =
  /^(?:[a-z]{0,3}\p{Sc}|[a-z]{1,3}\.?)?([\d.,]*\d[.,]?)(?:\p{Sc}|[a-zł]{2,3}\.?|円)?$/iu;
const GROUPED = /^[1-9]\d{0,2}(?:([.,])(?:\d{2,3}\1)*\d{3})$/;

/** Reads `12.5`, `12,50`, `$12.50`, `1 200,00 €` or, in yen, `3,000`. */
export function readPrice(typed: string, currency: string): ReadPrice {
  const digits = minorDigits(currency);
  const example = priceText(digits ? 12.5 * 10 ** digits : 3000, currency);
  const unreadable = { problem: `Enter a price such as ${example}` };
  const text = typed.normalize('NFKC').replace(/[\s'’]/g, '');
  if (/^\D*[-−]/.test(text)) return { problem: 'A price cannot be negative' };
  const amount = SIGN_AROUND_AMOUNT.exec(text)?.[1];
  if (!amount) return unreadable;

  const bare = (grouped: string): string => grouped.replace(/\D/g, '');
  if (GROUPED.test(amount)) {
    const hasOneMark = amount.length - bare(amount).length === 1;
    if (digits === 0 || !hasOneMark)
      return { cents: Number(bare(amount)) * 10 ** digits };
    if (digits === 2) {
      return {
        problem: `${amount} could be read two ways. Type ${bare(amount)}, or use two decimals`,
      };
    }
  }

  const [, whole = amount, fraction = ''] =
    /^(.*)[.,](\d*)$/.exec(amount) ?? [];
  if (/\D/.test(whole) && !GROUPED.test(whole)) return unreadable;
  if (/[1-9]/.test(fraction.slice(digits))) {
    const allowed = digits ? `at most ${digits} decimals` : 'no decimals';
    return { problem: `A price in ${currency} has ${allowed}` };
  }
  return {
    cents: Number(bare(whole) + fraction.padEnd(digits, '0').slice(0, digits)),
  };
}
