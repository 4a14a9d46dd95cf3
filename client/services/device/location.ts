import type { Point } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import * as Location from 'expo-location';

export type PositionProblem = 'denied' | 'off' | 'slow';
export type PositionAnswer =
  | { position: Point; problem?: undefined }
  | { position?: undefined; problem: PositionProblem };

export function positionProblems(): Record<PositionProblem, string> {
  return {
    denied: t`Location is not allowed for this app.`,
    off: t`Location is turned off or unavailable on this device.`,
    slow: t`Your position could not be found in time.`,
  };
}

const GIVE_UP_MS = 10_000;
/** Without `maximumAge`, a browser answers with wherever it last was. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

function withinTime(lookup: Promise<PositionAnswer>): Promise<PositionAnswer> {
  return new Promise((answer, fail) => {
    const waiting = setTimeout(() => answer({ problem: 'slow' }), GIVE_UP_MS);
    lookup.then(answer, fail).finally(() => clearTimeout(waiting));
  });
}

/** Asks for permission if need be. Never rejects, and answers within ten seconds of getting it. */
export async function currentPosition(): Promise<PositionAnswer> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    return await withinTime(
      Location.getCurrentPositionAsync(FRESH).then(({ coords }) => ({
        position: { lat: coords.latitude, lng: coords.longitude },
      })),
    );
  } catch {
    return { problem: 'off' };
  }
}
