/**
 * The generic words of addresses. Each group lists spellings of one word, and the
 * first stands for all of them, so an abbreviation with two meanings needs no guess.
 */
const groups = (text: string): string[][] =>
  text.split(',').map((group) => group.trim().split(/\s+/));

/** Street types that follow the name: "High Street", "Hauptstraße". */
const TRAILING_TYPES = groups(`
  st street str strasse strase stras strass stra straat saint sankt,
  rd road, ln lane, dr drive doctor doutor doktor, ct court, cir circle,
  ter terrace terr, way wy, hwy highway, pkwy parkway pky, trl trail,
  cres crescent, close cl, sq square, gdns gardens, row, mews, loop, alley aly,
  gasse, weg, laan, gatan, gade, vej, utca ut, cd caddesi cad, sk sokak sok`);

/** Street types that lead it: "Rua Augusta". */
const LEADING_TYPES = groups(`
  r rua rue, c calle carrer, via, viale vle, corso cso, piazza pza pzza,
  praca pc pca, tv travessa trav, estrada estr, rodovia rod, alameda, largo lgo,
  paseo, carrera cra, chemin ch, impasse imp, quai, ul ulica ulitsa,
  jl jalan, strada`);

const EITHER_SIDE_TYPES = groups(`
  av avenue ave avenida avda avinguda, blvd boulevard bd bvd bulevar,
  pl place plaza platz, allee, rte route, prospekt prosp`);

const DIRECTIONS = groups(`
  n north, s south, e east, w west,
  ne northeast, nw northwest, se southeast, sw southwest`);

const TITLES = groups(`
  mt mount, ft fort, ste sainte, sta santa, sto santo, jr junior,
  gen general gal, cel coronel, pres presidente president, prof professor,
  eng engenheiro, sra senhora senora, mal marechal`);

const SPELLED_ORDINALS = groups(`
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh,
  8 eighth, 9 ninth, 10 tenth, 11 eleventh, 12 twelfth`);

const LINKS = groups(`
  the, of, de, da, das, do, dos, du, des, del, della, di, la, le, les, el, los,
  las, am, an, im, der, den, van, y, no nr num numero`);

export type WordKind =
  'name' | 'number' | 'link' | 'direction' | 'leading' | 'trailing' | 'either';

export interface Sense {
  stem: string;
  kind: WordKind;
}

const meaningsOf = (list: string[][], kind: WordKind): [string, Sense][] =>
  list.flatMap((spellings) =>
    spellings.map((spelling): [string, Sense] => [
      spelling,
      { stem: spellings[0] ?? spelling, kind },
    ]),
  );

export const MEANINGS = new Map([
  ...meaningsOf(TRAILING_TYPES, 'trailing'),
  ...meaningsOf(LEADING_TYPES, 'leading'),
  ...meaningsOf(EITHER_SIDE_TYPES, 'either'),
  ...meaningsOf(DIRECTIONS, 'direction'),
  ...meaningsOf([...TITLES, ...SPELLED_ORDINALS], 'name'),
  ...meaningsOf(LINKS, 'link'),
]);

/** The languages in which these words for a street are used. English ones are used everywhere. */
export const STREET_LANGUAGES = new Map(
  groups(`
  pt rua travessa praca rodovia, es calle carrera cra paseo avda, ca carrer avinguda, pt|es avenida,
  it|es via, it viale corso piazza, fr rue cours chemin impasse quai,
  de str strasse gasse platz, nl straat laan, de|nl weg, sv gatan, da gade vej,
  pl|ru ul ulica ulitsa, tr caddesi cad cd sokak, id|ms jl jalan`).flatMap(
    ([languages = '', ...spellings]) =>
      spellings.map((spelling) => [spelling, languages.split('|')] as const),
  ),
);

/** A street type written onto the end of its name. */
export const COMPOUND =
  /^([a-z]{3,}?)(str|stra|strass?e?|straat|gasse|weg|platz|allee|laan|gatan|gade|vej)$/;

/** A flat or a floor, which no map knows. */
export const UNIT =
  /\b(?:apt|apto|apartment|suite|ste|unit|flat|floor|room|loja|sala|piso)\b\.? ?#?(?:\d+[a-z]?|[a-z])\b/g;
