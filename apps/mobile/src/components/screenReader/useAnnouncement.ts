import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader says each new message. A live region would not do, since iOS has none. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
