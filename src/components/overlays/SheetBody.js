import { BottomSheetView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/layout';
import { SheetScrollView } from './SheetScrollView';

/**
 * Avoids the keyboard by padding, and `maxHeight` includes that padding. The library's avoidance
 * (BottomSheetTextInput) falls short by the gap above a native modal, which `measure` omits.
 */
export function SheetBody({ isFullHeight, maxHeight, keyboardHeight, footer, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + Math.max(keyboardHeight, insets.bottom);
  const footerView = (
    <View testID="sheet-footer" style={[styles.content, styles.footer, { paddingBottom }]}>
      {footer}
    </View>
  );

  if (isFullHeight) {
    return (
      <>
        <View style={[styles.content, styles.fullHeight]}>{children}</View>
        {footerView}
      </>
    );
  }
  return (
    <BottomSheetView style={{ maxHeight }}>
      <SheetScrollView isKeyboardVisible={keyboardHeight > 0} contentStyle={styles.content}>
        {children}
      </SheetScrollView>
      {footerView}
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fullHeight: { flex: 1 },
  footer: { paddingTop: spacing.md },
});
