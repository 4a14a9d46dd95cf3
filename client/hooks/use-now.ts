import { useEffect, useState } from 'react';

/** The current time, renewed every `intervalMs`. */
export function useNow(intervalMs = 10_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const ticking = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(ticking);
  }, [intervalMs]);
  return now;
}
