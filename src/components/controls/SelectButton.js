import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';
import { useInputFrameStyles } from './useInputFrameStyles';

/** Looks like an input, shows `valueText` or `placeholder`, and opens a picker through `onPress`. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  ...touchableProps
}) {
  const frameStyles = useInputFrameStyles();
  const text = valueText ?? placeholder;

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[frameStyles.frame, hasError && frameStyles.invalid]}
      {...touchableProps}
    >
      <AppText color={valueText ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
