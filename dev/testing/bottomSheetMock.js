import { View } from 'react-native';

export { View as BottomSheetView };

/** Renders the sheet without its gestures and animations, which the Playwright tests cover. */
export default function BottomSheetMock({ handleComponent: Handle, children }) {
  return (
    <View>
      <Handle />
      {children}
    </View>
  );
}
