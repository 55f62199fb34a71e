import { BottomSheetView } from '@gorhom/bottom-sheet';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/layout';

/** `availableHeight` is the most that the body may take while the keyboard is hidden. */
export function SheetBody({ isFullHeight, availableHeight, footer, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = spacing.md + (keyboardHeight > 0 ? 0 : insets.bottom);
  const footerView = (
    <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>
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
    <BottomSheetView style={{ maxHeight: availableHeight - keyboardHeight }}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footerView}
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fullHeight: { flex: 1 },
  footer: { paddingTop: spacing.md },
});
