import { instantText, MINUTE_MS } from './calendar-date';

/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(times: { startAt: string; endAt: string }): Span {
  return { start: Date.parse(times.startAt), end: Date.parse(times.endAt) };
}

export function timesOf({ start, end }: Span): {
  startAt: string;
  endAt: string;
} {
  return {
    startAt: instantText(start),
    endAt: instantText(end),
  };
}

/** A span as the calls that list things take it. */
export function rangeOf(span: Span): { from: string; to: string } {
  const { startAt: from, endAt: to } = timesOf(span);
  return { from, to };
}

export function lasting(start: number, minutes: number): Span {
  return { start, end: start + minutes * MINUTE_MS };
}

export function minutesOf({ start, end }: Span): number {
  return (end - start) / MINUTE_MS;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The parts of `open` that nothing in `busy` covers, in order. */
export function freeGaps(open: readonly Span[], busy: readonly Span[]): Span[] {
  const gaps = [...open];
  for (const taken of busy) {
    for (let index = gaps.length - 1; index >= 0; index--) {
      const gap = gaps[index];
      if (!gap || !overlaps(gap, taken)) continue;
      const left: Span[] = [];
      if (gap.start < taken.start)
        left.push({ start: gap.start, end: taken.start });
      if (taken.end < gap.end) left.push({ start: taken.end, end: gap.end });
      gaps.splice(index, 1, ...left);
    }
  }
  return gaps;
}

/** The times that lie in both. */
export function commonSpans(a: readonly Span[], b: readonly Span[]): Span[] {
  return freeGaps(a, freeGaps(a, b));
}

/** Those of `sorted`, which are clear of one another, that overlap `span`. Found by halving. */
export function touching(sorted: readonly Span[], span: Span): Span[] {
  let [first, last] = [0, sorted.length];
  while (first < last) {
    const middle = (first + last) >> 1;
    if ((sorted[middle]?.end ?? Infinity) > span.start) last = middle;
    else first = middle + 1;
  }
  while ((sorted[last]?.start ?? Infinity) < span.end) last++;
  return sorted.slice(first, last);
}

export function liesWithin(span: Span, open: readonly Span[]): boolean {
  const touched = open.filter((stretch) => overlaps(stretch, span));
  return freeGaps([span], touched).length === 0;
}

/** The new times of those `later` visits that must make way for one that now lasts until `end`. */
export function pushedBy<Visit extends { startAt: string; endAt: string }>(
  end: number,
  later: readonly Visit[],
): { visit: Visit; to: Span }[] {
  const pushed: { visit: Visit; to: Span }[] = [];
  for (const visit of later) {
    const start = pushed.at(-1)?.to.end ?? end;
    const was = spanOf(visit);
    if (was.start >= start) break;
    pushed.push({ visit, to: lasting(start, minutesOf(was)) });
  }
  return pushed;
}
