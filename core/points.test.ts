import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import {
  keptProgress,
  rewardsReady,
  unlocksReward,
  visitsToGo,
} from './points';

test.each([
  [70, 10, 3],
  [75, 10, 3],
  [0, 250, 1],
  [100, 10, 0],
  [40, 0, null],
])('%i of 100, at %i a visit, leaves %s visits', (balance, each, visits) => {
  expect(visitsToGo(balance, 100, each)).toBe(visits);
});

test.each([
  [90, 10, true],
  [89, 10, false],
  [100, 10, false],
  [195, 10, true],
  [100, -10, false],
])('at %i of 100, %i more unlocks a reward: %s', (balance, gain, unlocks) => {
  expect(unlocksReward(balance, gain, 100)).toBe(unlocks);
});

test('kept progress is the least balance that is as far along, and costs no reward', () => {
  const threshold = fc.integer({ min: 1, max: LIMITS.points });
  fc.assert(
    fc.property(fc.nat(LIMITS.balance), threshold, threshold, (held, a, b) => {
      const [from, to] = [Math.min(a, b), Math.max(a, b)];
      const kept = keptProgress(held, from, to);
      const exact = BigInt(held) * BigInt(to);
      expect(BigInt(kept) * BigInt(from)).toBeGreaterThanOrEqual(exact);
      expect(BigInt(kept - 1) * BigInt(from)).toBeLessThan(exact);
      expect(rewardsReady(kept, to)).toBe(rewardsReady(held, from));
    }),
    { seed: 4, numRuns: 500 },
  );
});
