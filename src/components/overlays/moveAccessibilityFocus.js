import { AccessibilityInfo } from 'react-native';

/** Moves the VoiceOver cursor to the first element of `view`, which is `null` once it unmounts. */
export function moveAccessibilityFocus(view) {
  if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}
