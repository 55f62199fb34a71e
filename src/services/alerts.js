import { Alert } from 'react-native';

/**
 * Resolves to the `value` of the pressed button. An iOS alert closes only through a button.
 *
 * @param {{ buttons?: { label: string, value?: unknown, style?: 'default' | 'cancel' | 'destructive' }[] }} alert
 */
function showAlert({ title, message, buttons = [{ label: 'OK' }] }) {
  return new Promise((resolve) => {
    const nativeButtons = buttons.map(({ label, value, style }) => ({
      text: label,
      style,
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, nativeButtons);
  });
}

export const alerts = { showAlert };
