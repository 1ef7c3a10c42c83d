import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 500;

/** Has the screen reader speak `message`, if it is not empty, once it stops changing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message) return undefined;
    const timeoutId = setTimeout(
      // Queued, so that a count does not interrupt a warning. A browser lacks the call, and reads
      // the roles "status" and "alert" instead.
      () => AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true }),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
