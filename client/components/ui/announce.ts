import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones do not read out a message for having the role of an alert. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
