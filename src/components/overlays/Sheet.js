import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfirmation } from '../../hooks/useConfirmation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/layout';
import { SheetBody } from './SheetBody';
import { IsInSheetContext, SheetHeaderContext } from './sheetContexts';
import { SHEET_HEADER_HEIGHT, SheetHeader } from './SheetHeader';

const FADE_DURATION_MS = 150;
const FULL_HEIGHT_SNAP_POINTS = ['94%'];

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it. It renders at the
 * nearest OverlayProvider, so its children do not see the contexts of the calling screen.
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
  const topInset = useSafeAreaInsets().top + spacing.md;
  const windowSize = useWindowDimensions();
  const [overlaySize, setOverlaySize] = useState(windowSize);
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
        role="dialog"
        aria-label={title}
        accessibilityViewIsModal
        onAccessibilityEscape={requestClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        onLayout={({ nativeEvent }) => setOverlaySize(nativeEvent.layout)}
        style={styles.overlay}
      >
        <Pressable accessible={false} onPress={requestClose} style={styles.backdrop} />
        <SheetHeaderContext value={{ title, onClose: requestClose }}>
          <BottomSheet
            // The library's default groups the whole sheet into one VoiceOver element.
            accessible={false}
            accessibilityRole="none"
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!isFullHeight}
            enablePanDownToClose={!hasUnsavedChanges}
            // Only the header drags the sheet: wheels, calendars and lists need their own drags.
            enableContentPanningGesture={false}
            keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
            keyboardBlurBehavior="restore"
            topInset={topInset}
            handleComponent={SheetHeader}
            onClose={onClose}
            style={{ marginHorizontal: Math.max(0, (overlaySize.width - MAX_CONTENT_WIDTH) / 2) }}
            backgroundStyle={styles.background}
          >
            <IsInSheetContext value={true}>
              <SheetBody
                isFullHeight={isFullHeight}
                availableHeight={overlaySize.height - topInset - SHEET_HEADER_HEIGHT}
                footer={footer}
              >
                {children}
              </SheetBody>
            </IsInSheetContext>
          </BottomSheet>
        </SheetHeaderContext>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
