import type { Box } from '@barbershop/core/distance';
import { cell, onFirstUse, readNumbers, UNITS_PER_DEGREE } from './files';

/** Paths in one run of lat, lng pairs, with each path's start and bounding box. */
export interface Outlines {
  points: Int32Array;
  starts: Int32Array;
  boxes: Int32Array;
}

async function readOutlines(name: string): Promise<Outlines> {
  return {
    points: await readNumbers(`${name}-points`),
    starts: await readNumbers(`${name}-starts`),
    boxes: await readNumbers(`${name}-boxes`),
  };
}

export const openLand = onFirstUse(() => readOutlines('land'));
export const openLakes = onFirstUse(() => readOutlines('lakes'));
export const openBorders = onFirstUse(() => readOutlines('borders'));

/**
 * Drops the points that cannot show: those within `tolerance` of the last one
 * kept, and those whose neighbours lie beyond the same edge of the view.
 */
function thinned(points: Int32Array, view: Box, tolerance: number): number[] {
  const edgesBeyond = (at: number): number =>
    (cell(points, at) < view.south ? 1 : 0) |
    (cell(points, at) > view.north ? 2 : 0) |
    (cell(points, at + 1) < view.west ? 4 : 0) |
    (cell(points, at + 1) > view.east ? 8 : 0);
  const last = points.length - 2;
  const kept = [0];
  for (let at = 2, from = 0; at < last; at += 2) {
    const step =
      Math.abs(cell(points, at) - cell(points, from)) +
      Math.abs(cell(points, at + 1) - cell(points, from + 1));
    if (step < tolerance) continue;
    if (edgesBeyond(from) & edgesBeyond(at) & edgesBeyond(at + 2)) continue;
    kept.push(at);
    from = at;
  }
  return [...kept, last].flatMap((at) => [
    cell(points, at),
    cell(points, at + 1),
  ]);
}

/** The paths that show in a view, which may run past longitude 180. */
export function pathsIn(
  { points, starts, boxes }: Outlines,
  box: Box,
  toleranceDegrees: number,
): number[][] {
  const tolerance = toleranceDegrees * UNITS_PER_DEGREE;
  const paths: number[][] = [];
  for (const shift of [-360, 0, 360]) {
    const view = {
      south: box.south * UNITS_PER_DEGREE,
      north: box.north * UNITS_PER_DEGREE,
      west: (box.west - shift) * UNITS_PER_DEGREE,
      east: (box.east - shift) * UNITS_PER_DEGREE,
    };
    for (let path = 0; path < starts.length - 1; path += 1) {
      const south = cell(boxes, 4 * path);
      const west = cell(boxes, 4 * path + 1);
      const north = cell(boxes, 4 * path + 2);
      const east = cell(boxes, 4 * path + 3);
      if (south > view.north || north < view.south) continue;
      if (west > view.east || east < view.west) continue;
      if (north - south + east - west < 2 * tolerance) continue;
      const own = points.subarray(starts[path], starts[path + 1]);
      paths.push(
        thinned(own, view, tolerance).map(
          (units, at) =>
            (units + (at % 2) * shift * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
        ),
      );
    }
  }
  return paths;
}
