import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from './IconButton';

/** Shown while the keyboard is open, because the decimal pad has no return key. */
export function KeyboardDismissButton() {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return isKeyboardVisible ? (
    <IconButton icon="keyboard-close-outline" label="Hide keyboard" onPress={Keyboard.dismiss} />
  ) : null;
}
