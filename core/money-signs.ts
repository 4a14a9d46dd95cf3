const DOLLARS =
  'USD CAD AUD NZD SGD HKD TWD JMD TTD BBD BSD BZD BMD KYD XCD GYD SRD FJD NAD LRD BND SBD';
const PESOS = 'MXN ARS CLP COP UYU DOP CUP';
const RUPEES = 'INR PKR LKR NPR MUR SCR';

/** What people write beside a figure, in lower case and without stops, and the currencies meant. */
const SIGNS: [signs: string, currencies: string][] = [
  ['$', `${DOLLARS} ${PESOS} CVE`],
  ['dollar dollars dólar dólares dolares bucks', DOLLARS],
  ['peso pesos', `${PESOS} PHP`],
  ['€ e euro euros', 'EUR'],
  ['£ pound pounds libra libras quid', 'GBP GIP FKP SHP EGP LBP SDG SSP SYP'],
  ['r$ real reais', 'BRL'],
  ['¥', 'JPY CNY'],
  ['円 yen iene ienes', 'JPY'],
  ['元 块 塊 圓', 'CNY TWD HKD MOP'],
  ['yuan rmb', 'CNY'],
  ['nt nt$', 'TWD'],
  ['₩ 원 won', 'KRW KPW'],
  ['₹ रु रुपये', 'INR NPR'],
  ['rs rupee rupees', RUPEES],
  ['rp rupiah', 'IDR'],
  ['rm ringgit', 'MYR'],
  ['₱ p', 'PHP'],
  ['฿ บาท baht', 'THB'],
  ['₫ đ d đồng dong vnđ', 'VND'],
  ['৳ tk taka টাকা', 'BDT'],
  ['kr krona kronor krone kroner krónur', 'SEK NOK DKK ISK'],
  ['kč kc korun', 'CZK'],
  ['zł zl złotych złote', 'PLN'],
  ['ft forint', 'HUF'],
  ['leu lei', 'RON MDL'],
  ['лв lv лева', 'BGN'],
  ['lek lekë', 'ALL'],
  ['km', 'BAM'],
  ['ден den', 'MKD'],
  ['₽ р руб рубль рубля рублей', 'RUB BYN'],
  ['₴ грн', 'UAH'],
  ['₸ тг тенге', 'KZT'],
  ['сом сум som soʻm', 'KGS UZS'],
  ['₾ lari', 'GEL'],
  ['֏ dram', 'AMD'],
  ['₼ manat', 'AZN TMT'],
  ['₮', 'MNT'],
  ['₺ tl lira', 'TRY'],
  ['₪ nis שח shekel shekels', 'ILS'],
  ['f fr franc francs franken', 'CHF XAF XOF XPF CDF GNF RWF BIF DJF KMF'],
  ['cfa fcfa', 'XAF XOF'],
  ['din дин dinar dinars dinara دينار', 'RSD IQD JOD KWD BHD LYD TND DZD'],
  ['دع', 'IQD'],
  ['kd دك', 'KWD'],
  ['bd دب', 'BHD'],
  ['jd دأ', 'JOD'],
  ['dt دت', 'TND'],
  ['da دج', 'DZD'],
  ['dh dhs dirham dirhams درهم دإ دم', 'AED MAD'],
  ['rial rials riyal riyals ريال ریال', 'SAR QAR OMR YER IRR'],
  ['sr رس', 'SAR'],
  ['qr رق', 'QAR'],
  ['le e£ جنيه جم', 'EGP'],
  ['r rand', 'ZAR'],
  ['₦ n naira', 'NGN'],
  ['₵ gh₵ cedi cedis', 'GHS'],
  ['sh shs shilling shillings', 'KES TZS UGX SOS'],
  ['ksh kshs', 'KES'],
  ['tsh', 'TZS'],
  ['ush', 'UGX'],
  ['br birr', 'ETB'],
  ['kz kwanza kwanzas', 'AOA'],
  ['mt metical meticais', 'MZN'],
  ['s/ sol soles', 'PEN'],
  ['bs', 'BOB VES'],
  ['₲ gs', 'PYG'],
  ['₡ colones', 'CRC'],
  ['q quetzales', 'GTQ'],
  ['l lempiras', 'HNL'],
  ['c$ córdobas', 'NIO'],
  ['rd$', 'DOP'],
  ['$ b/', 'PAB'],
];

/** Whether `sign` is the currency's code, symbol or name, or its dollar as in US$ and A$. */
export function isSignOf(currency: string, sign: string): boolean {
  const code = currency.toLowerCase();
  const bare = sign.replace(
    new RegExp(`^(${code}|${code[0]}${code[1]}?(?=\\$))`),
    '',
  );
  return (
    bare === '' ||
    SIGNS.some(
      ([signs, currencies]) =>
        currencies.includes(currency) &&
        signs.split(' ').some((each) => each === sign || each === bare),
    )
  );
}
