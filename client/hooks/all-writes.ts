import type { WriteState } from './use-call-mutation';

/** Several writes that one button runs in turn, as the state of that button. */
export function allWrites(...writes: WriteState[]): WriteState {
  return {
    busy: writes.some(({ busy }) => busy),
    blocked: writes.find(({ blocked }) => blocked)?.blocked ?? null,
    problem: writes.find(({ problem }) => problem)?.problem ?? null,
    canRetry: writes.some(({ canRetry }) => canRetry),
  };
}
