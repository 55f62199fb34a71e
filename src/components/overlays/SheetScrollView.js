import { useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

// Keeps the error or fraction keys under the focused input in view.
const INPUT_CLEARANCE = 56;

/** Scrolls the focused input back into view when the keyboard shrinks the sheet's viewport. */
export function SheetScrollView({ isKeyboardVisible, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToFocusedInput(viewportHeight) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (x, y, width, height) => {
      const bottomAlignedOffset = y + height + INPUT_CLEARANCE - viewportHeight;
      scrollViewRef.current.scrollTo({ y: Math.max(0, Math.min(y, bottomAlignedOffset)) });
    });
  }

  function handleLayout({ nativeEvent }) {
    if (isKeyboardVisible) {
      scrollToFocusedInput(nativeEvent.layout.height);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
