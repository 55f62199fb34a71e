import { useContext } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../icons/Icon';
import { IsInSheetContext } from '../overlays/sheetContexts';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** `label` is the accessibility label. `action` is an IconButton at the trailing edge. */
export function SearchInput({ label, value, onChangeText, action, style, ...inputProps }) {
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);

  return (
    <Input
      role="searchbox"
      aria-label={label}
      {...inputProps}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={[styles.frame, !isInSheet && styles.onBackground, style]}
      leading={<Icon name="magnify" size={20} color="textSecondary" />}
      trailing={
        <View style={styles.actions}>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              size={18}
              color="textSecondary"
              onPress={() => onChangeText('')}
            />
          )}
          {action}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingRight: 0 },
  onBackground: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
}));
