import { useRef } from 'react';
import { View } from 'react-native';

import { moveAccessibilityFocus } from './moveAccessibilityFocus';
import { useOverlayStackEntry } from './useOverlayStack';

/** Confines VoiceOver to the options of an open menu. Its escape gesture calls `onEscape`. */
export function PopupMenuContent({ onEscape, children }) {
  const viewRef = useRef(null);
  useOverlayStackEntry();

  return (
    <View
      ref={viewRef}
      role="menu"
      collapsable={false}
      onAccessibilityEscape={onEscape}
      onLayout={() => moveAccessibilityFocus(viewRef.current)}
    >
      {children}
    </View>
  );
}
