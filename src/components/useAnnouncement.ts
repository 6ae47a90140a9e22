import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` on a phone when it appears or changes. A browser goes by `status` and `alert` roles. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
