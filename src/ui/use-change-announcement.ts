import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it changes. iOS has no live regions. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== '' && message !== previousMessageRef.current)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
