import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

/** Renders a closed row without its gestures, which the Playwright tests cover. */
export default function SwipeableMock({ renderRightActions, children }) {
  const progress = useSharedValue(0);
  const translation = useSharedValue(0);

  return (
    <View>
      {renderRightActions(progress, translation)}
      {children}
    </View>
  );
}
