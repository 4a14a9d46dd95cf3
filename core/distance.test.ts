import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, distanceKm, splitAtAntimeridian } from './distance';

test.each([
  [38.9, -77.03, 38.9, -77.03, 0],
  [-16.8, 179.98, -16.8, -179.98, 4.26],
  [38.9, -77.03, 38.989, -77.03, 9.9],
  [38.9, -77.03, 38.991, -77.03, 10.12],
  [0, 0, 0, 180, 20015.11],
])('from %f, %f to %f, %f is %f km', (lat, lng, toLat, toLng, km) => {
  expect(distanceKm({ lat, lng }, { lat: toLat, lng: toLng })).toBeCloseTo(km);
});

test('the box around a circle holds every point on it', () => {
  const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true });
  const point = fc.record({
    lat: fc.oneof(between(-90, 90), between(89.5, 90), between(-17, -16.5)),
    lng: fc.oneof(between(-180, 180), between(179, 180), between(-180, -179)),
  });
  fc.assert(
    fc.property(point, point, (centre, { lat, lng }) =>
      splitAtAntimeridian(
        boxAround(centre, distanceKm(centre, { lat, lng })),
      ).some(
        (box) =>
          lat >= box.south &&
          lat <= box.north &&
          lng >= box.west &&
          lng <= box.east,
      ),
    ),
    { seed: 5, numRuns: 2000 },
  );
});
