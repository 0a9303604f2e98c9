import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` when it appears or changes. VoiceOver has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
