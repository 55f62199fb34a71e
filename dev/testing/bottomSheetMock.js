import { TextInput, View } from 'react-native';

export { TextInput as BottomSheetTextInput, View as BottomSheetView };

/** Renders the sheet without its gestures and animations, which the Playwright tests cover. */
export default function BottomSheetMock({ handleComponent: Handle, children }) {
  return (
    <View>
      <Handle />
      {children}
    </View>
  );
}
