import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../theme/layout';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

/** `label` is the accessibility label. */
export function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
