import type { Point } from '@barbershop/core/distance';
import { phrase } from '@barbershop/core/language/phrase';
import { invalid } from '@barbershop/core/refusal';

const NUMBER = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[ +]*${NUMBER}(?![\d.])`;

/** A place comes before the centre of the view, which is only near it. */
const IN_LINKS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `^(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `^geo:${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  `@${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

const ANGLE = String.raw`(\d{1,3}(?:[.,]\d+)?) ?[°o]? ?(?:(\d\d?(?:[.,]\d+)?) ?['′’] ?)?(?:(\d\d?(?:[.,]\d+)?) ?(?:"|”|′′|'') ?)?`;
const WITH_HEMISPHERES = new RegExp(
  `^${ANGLE}([NS])[,; ]*${ANGLE}([EWLO])$`,
  'i',
);
const DECIMAL =
  /^\(?([+-]?\d{1,3}[.,]\d{2,})°?(?:[,;/] ?| )([+-]?\d{1,3}[.,]\d{2,})°?\)?$/;

const figure = (text = '0'): number => Number(text.replace(',', '.'));

function degreesOf([degrees, minutes, seconds, side = '']: (
  string | undefined
)[]): number {
  return (
    (figure(degrees) + figure(minutes) / 60 + figure(seconds) / 3600) *
    (/[SWO]/i.test(side) ? -1 : 1)
  );
}

function figuresIn(text: string): Point | null {
  const angles = WITH_HEMISPHERES.exec(text);
  if (angles)
    return {
      lat: degreesOf(angles.slice(1, 5)),
      lng: degreesOf(angles.slice(5)),
    };
  const isLink = /https?:\/\/|^geo:|^[\w.-]+\.[a-z]{2,}\/\S+$/i.test(text);
  const plain = text
    .replace(/%2C(%20)?/gi, ',')
    .replace(/%21/g, '!')
    .replaceAll('−', '-');
  const [, lat, lng] =
    (isLink ? IN_LINKS : [DECIMAL])
      .map((pattern) => pattern.exec(plain))
      .find(Boolean) ?? [];
  if (lat) return { lat: figure(lat), lng: figure(lng) };
  if (!isLink) return null;
  throw invalid({
    q: phrase(
      'This link does not hold the position. Open it, then paste the full address from the browser, or the coordinates',
    ),
  });
}

/** The point in coordinates or a map link; null for any other text. No link is ever fetched. */
export function pastedPoint(text: string): Point | null {
  const point = figuresIn(text);
  if (point && (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180))
    throw invalid({
      q: phrase('These coordinates are not on the map. Latitude comes first'),
    });
  return point;
}
