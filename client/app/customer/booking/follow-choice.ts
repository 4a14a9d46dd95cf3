import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves the last row of times in sight, as a hint that they are still there. */
const PEEK = 72;

interface Following {
  scrollRef: RefObject<ScrollView | null>;
  /** For a summary that is keyed by its time, and so is laid out anew for each. */
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the summary once for each chosen time, and back up when that time is lost. */
export function useFollowChoice(startAt: string | undefined): Following {
  const scrollRef = useRef<ScrollView>(null);
  const followed = useRef<string>(undefined);
  useEffect(() => {
    if (startAt || !followed.current) return;
    followed.current = undefined;
    scrollRef.current?.scrollTo({ y: 0 });
  }, [startAt]);
  return {
    scrollRef,
    onSummaryLayout: ({ nativeEvent: { layout } }) => {
      if (followed.current === startAt) return;
      followed.current = startAt;
      scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - PEEK) });
    },
  };
}
