import { openNativeIndex } from './name-index';
import { countryOf, openTowns, type Town } from './towns';
import { nativeKey } from './words';

const LONGEST_NAME = 8;
const CITY_POPULATION = 100_000;
const COUNTRY_NAME =
  /^(?:日本国?|中华人民共和国|中国|中國|台灣|台湾|대한민국|한국)/;
const PROVINCE =
  /^(.{2,3}?)(?:県|省|特別自治道|특별자치도)|^(東京|京都|大阪)[都府]|^北海道|^.{2,5}?自治区|^(?:경기|강원|[가-힣]{2}[남북])도/;
const STREET_ENDING = /^[东東西南北中]?(?:路|街|大道|通|로|길|대로)/;

/** Marks that only some of these countries' addresses have. */
const MARKS: [RegExp, string[]][] = [
  [/\p{sc=Hangul}/u, ['KR', 'KP']],
  [
    /[\p{sc=Hiragana}\p{sc=Katakana}〒県]|丁目|番地|^日本|北海道|\b\d{3}-\d{4}\b|\d-\d+-\d/u,
    ['JP'],
  ],
  [/省|自治区|[路街]\d+[号號]|^中[国國]/, ['CN', 'TW', 'HK', 'MO']],
  [/./, ['JP', 'CN', 'TW', 'HK', 'MO', 'KR', 'SG']],
];

/** The towns that an address means when it is written from large to small, with no spaces. Likeliest first. */
export async function eastAsianTowns(
  query: string,
  deviceCountry: string | undefined,
): Promise<{ towns: Town[]; whole: boolean }> {
  const [index, all] = [await openNativeIndex(), await openTowns()];
  const named = (name: string): Town[] =>
    index
      .exactly(nativeKey(name))
      .map(({ townId }) => all.get(townId))
      .sort(
        (a, b) =>
          Number(countryOf(b) === deviceCountry) -
            Number(countryOf(a) === deviceCountry) || a.id - b.id,
      );
  const letters = query.replace(/[^\p{L}]|[a-z]/giu, '');
  const text = letters.replace(COUNTRY_NAME, '') || letters;
  // A name by itself may be that of a town anywhere.
  if (named(text).length > 0)
    return { towns: named(text), whole: !/\d/.test(query) };

  const countries = MARKS.find(([mark]) => mark.test(query))?.[1] ?? [];
  const inCountry = (name: string): Town[] =>
    named(name).filter((town) => countries.includes(countryOf(town)));
  const [province = '', ...stems] = PROVINCE.exec(text) ?? [];
  const seats = province
    ? inCountry(stems.find(Boolean) ?? '').filter(
        ({ population }) => population > CITY_POPULATION,
      )
    : [];
  const rest = text
    .slice(province.length)
    .replace(/^.{1,3}郡(?=.{1,4}[町村])/, '');
  // A province is often written with no ending, as in 江苏南京市.
  for (const start of province ? [0] : [0, 2, 3]) {
    const longest = Math.min(start + LONGEST_NAME, rest.length);
    for (let end = longest; end >= start + 2; end--) {
      const towns = inCountry(rest.slice(start, end)).filter(
        ({ area, population }) =>
          (!seats[0] || area.region === seats[0].area.region) &&
          (start === 0 || population > CITY_POPULATION),
      );
      if (towns.length > 0 && !STREET_ENDING.test(rest.slice(end)))
        return { towns, whole: rest.length <= end + 1 };
    }
  }
  return { towns: seats.slice(0, 1), whole: rest === '' };
}
