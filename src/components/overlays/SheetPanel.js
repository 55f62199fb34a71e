import BottomSheet from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/layout';
import { OverlayFrameContext } from './overlayContexts';
import { SheetBackground } from './SheetBackground';
import { SheetBody } from './SheetBody';
import { IsInSheetContext } from './sheetContexts';
import { SHEET_HEADER_HEIGHT, SheetHeader } from './SheetHeader';

const FULL_HEIGHT_SNAP_POINTS = ['94%'];

/** The sliding part of a Sheet. `onSettle` runs when it has slid into position. */
export function SheetPanel({ isFullHeight, canDragToClose, onSettle, onClose, ...bodyProps }) {
  const insets = useSafeAreaInsets();
  const frame = useContext(OverlayFrameContext);
  // `insets` are the window's, and a modal's frame already starts below the status bar.
  const topInset = Math.max(0, insets.top - frame.y) + spacing.md;

  return (
    <BottomSheet
      // The library's default groups the whole sheet into one VoiceOver element.
      accessible={false}
      accessibilityRole="none"
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canDragToClose}
      // Only the header drags the sheet: wheels, calendars and lists need their own drags.
      enableContentPanningGesture={false}
      topInset={topInset}
      handleComponent={SheetHeader}
      backgroundComponent={SheetBackground}
      onChange={onSettle}
      onClose={onClose}
      style={{ marginHorizontal: Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <IsInSheetContext value={true}>
        <SheetBody
          isFullHeight={isFullHeight}
          maxHeight={frame.height - topInset - SHEET_HEADER_HEIGHT}
          {...bodyProps}
        />
      </IsInSheetContext>
    </BottomSheet>
  );
}
