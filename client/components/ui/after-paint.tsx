import {
  type ReactNode,
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';

interface Props {
  children: ReactNode;
}

/** Lets the tap that brings it be answered first, and draws its children right after. */
export function AfterPaint({ children }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

/** False until the caller has been on screen for a frame. */
export function useHasBeenSeen(): boolean {
  const [isSeen, setSeen] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setSeen(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isSeen;
}

/** For the end of a long page, which a phone shows only on scrolling: it is drawn after the top. */
export function BelowFold({ children }: Props): ReactNode {
  return useHasBeenSeen() ? children : null;
}
