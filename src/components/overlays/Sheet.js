import { Portal } from '@gorhom/portal';
import { useEffect, useRef } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useConfirmation } from '../../hooks/useConfirmation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { moveAccessibilityFocus } from './moveAccessibilityFocus';
import { SheetHeaderContext } from './sheetContexts';
import { SheetPanel } from './SheetPanel';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useOverlayStackEntry } from './useOverlayStack';

const FADE_DURATION_MS = 150;

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it.
 *
 * It renders at the nearest OverlayProvider, one commit after its caller. So `children` do not see
 * the calling screen's contexts, and an input's text must be the state of a component among them:
 * iOS reverts a keystroke whose `value` arrives a commit late, which moves the caret.
 *
 * By default it fits and scrolls `children`. With `isFullHeight`, `children` fill the sheet and
 * bring their own FlatList. `footer` stays visible above the keyboard.
 */
export function Sheet({
  title,
  footer,
  isFullHeight = false,
  hasUnsavedChanges = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const overlayRef = useRef(null);
  const { overlayId, isTopmost } = useOverlayStackEntry();
  const keyboardHeight = useKeyboardHeight();
  const { confirmDiscard } = useConfirmation();

  useEffect(() => Keyboard.dismiss(), []);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Portal>
      <Animated.View
        // The portal host renders an array, in which unkeyed sheets would inherit each other's state.
        key={overlayId}
        ref={overlayRef}
        role="dialog"
        aria-label={title}
        accessibilityViewIsModal={isTopmost}
        accessibilityElementsHidden={!isTopmost}
        onAccessibilityEscape={requestClose}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.overlay}
      >
        <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.overlay}>
          <Pressable accessible={false} onPress={requestClose} style={styles.backdrop} />
        </Animated.View>
        <SheetHeaderContext value={{ title, onClose: requestClose }}>
          <SheetPanel
            isFullHeight={isFullHeight}
            canDragToClose={!hasUnsavedChanges}
            keyboardHeight={isTopmost ? keyboardHeight : 0}
            footer={footer}
            onSettle={() => moveAccessibilityFocus(overlayRef.current)}
            onClose={onClose}
          >
            {children}
          </SheetPanel>
        </SheetHeaderContext>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
}));
