import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader drops what it is saying when a new screen takes its focus. */
const AFTER_TRANSITION_MS = 600;

/** Speaks the text to screen readers when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      AFTER_TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
