/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(times: { startAt: string; endAt: string }): Span {
  return { start: Date.parse(times.startAt), end: Date.parse(times.endAt) };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The parts of `open` that nothing in `busy` covers, in order. */
export function freeGaps(open: readonly Span[], busy: readonly Span[]): Span[] {
  return busy.reduce<Span[]>(
    (gaps, taken) =>
      gaps
        .flatMap((gap) => [
          { start: gap.start, end: Math.min(gap.end, taken.start) },
          { start: Math.max(gap.start, taken.end), end: gap.end },
        ])
        .filter((gap) => gap.start < gap.end),
    [...open],
  );
}

export function liesWithin(span: Span, open: readonly Span[]): boolean {
  const touched = open.filter((stretch) => overlaps(stretch, span));
  return freeGaps([span], touched).length === 0;
}
