import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves the last row of times in sight, as a hint that they are still there. */
const PEEK = 72;

interface Following {
  scrollRef: RefObject<ScrollView | null>;
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the summary when a time is chosen, and back up when that time is lost. */
export function useFollowChoice(startAt: string | undefined): Following {
  const scrollRef = useRef<ScrollView>(null);
  const [summary, setSummary] = useState({ y: 0, height: 0 });
  useEffect(() => {
    scrollRef.current?.scrollTo({
      y: startAt ? Math.max(0, summary.y - PEEK) : 0,
    });
  }, [startAt, summary]);
  return {
    scrollRef,
    onSummaryLayout: ({ nativeEvent }) => setSummary(nativeEvent.layout),
  };
}
