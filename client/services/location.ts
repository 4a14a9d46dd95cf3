import type { Point } from '@barbershop/core/distance';
import * as Location from 'expo-location';

export type PositionProblem = 'denied' | 'off' | 'slow';
export type PositionAnswer =
  | { position: Point; problem?: undefined }
  | { position?: undefined; problem: PositionProblem };

export const POSITION_PROBLEMS: Record<PositionProblem, string> = {
  denied: 'Location is not allowed for this app.',
  off: 'Location is turned off or unavailable on this device.',
  slow: 'Your position could not be found in time.',
};

const GIVE_UP_MS = 10_000;
/** Without `maximumAge`, a browser answers with wherever it last was. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

async function askDevice(): Promise<PositionAnswer> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync(FRESH);
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'off' };
  }
}

/** Asks for permission if need be. Never rejects, and answers within ten seconds. */
export function currentPosition(): Promise<PositionAnswer> {
  return new Promise((answer) => {
    const waiting = setTimeout(() => answer({ problem: 'slow' }), GIVE_UP_MS);
    void askDevice()
      .then(answer)
      .finally(() => clearTimeout(waiting));
  });
}
