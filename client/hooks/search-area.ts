import { DEFAULT_RADIUS_KM } from '@barbershop/core/contract/discovery';
import type { Place } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { LIMITS } from '@barbershop/core/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { lastPlace } from '@/services/device/last-place';
import {
  currentPosition,
  type PositionProblem,
} from '@/services/device/location';

export interface SearchArea {
  centre: Point;
  radiusKm: number;
  /** What distances are measured from. */
  origin: 'position' | 'map' | Place;
}

interface AreaChoice {
  area: SearchArea | null;
  locating: boolean;
  problem: PositionProblem | null;
  locate: () => Promise<void>;
  goToPlace: (place: Place) => void;
  goToView: (view: Omit<SearchArea, 'origin'>) => void;
  setRadius: (radiusKm: number) => void;
}

/** Starts at the last searched place, or else at the device's position. */
export function useSearchArea(): AreaChoice {
  const [area, setArea] = useState<SearchArea | null>(null);
  const [lookup, setLookup] = useState<PositionProblem | 'running' | null>(
    'running',
  );
  // An answer that comes late must not undo what was chosen meanwhile.
  const choices = useRef(0);

  function goTo(
    { lat, lng }: Point,
    origin: SearchArea['origin'],
    radiusKm?: number,
  ): void {
    choices.current++;
    setLookup(null);
    setArea((last) => ({
      centre: { lat, lng },
      origin,
      radiusKm:
        radiusKm ??
        (last && last.origin !== 'map' ? last.radiusKm : DEFAULT_RADIUS_KM),
    }));
  }

  async function locate(): Promise<void> {
    const choice = ++choices.current;
    setLookup('running');
    const { position, problem } = await currentPosition();
    if (choice !== choices.current) return;
    if (problem) return setLookup(problem);
    goTo(position, 'position');
    await lastPlace.forget();
  }

  const start = useEffectEvent((place: Place | null) => {
    if (choices.current > 0) return;
    if (place) goTo(place, place);
    else void locate();
  });
  useEffect(() => void lastPlace.read().then((place) => start(place)), []);

  return {
    area,
    locating: lookup === 'running',
    problem: lookup === 'running' ? null : lookup,
    locate,
    goToPlace(place) {
      goTo(place, place);
      void lastPlace.keep(place);
    },
    goToView({ centre, radiusKm }) {
      const halves = Math.max(1, Math.round(radiusKm * 2));
      goTo(centre, 'map', Math.min(LIMITS.radiusKm, halves / 2));
    },
    setRadius: (radiusKm) => setArea((last) => last && { ...last, radiusKm }),
  };
}
