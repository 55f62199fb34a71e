import { useRef } from 'react';
import { Keyboard, TouchableOpacity } from 'react-native';
import { Menu, MenuOption, MenuOptions, MenuTrigger } from 'react-native-popup-menu';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import { PopupMenuContent } from './PopupMenuContent';
import { PopupMenuRenderer } from './PopupMenuRenderer';

/**
 * A menu that opens from `children`, or from a "more" icon. `label` is the accessibility label.
 *
 * @param {{ items: { label: string, onSelect: Function, icon?: string, isSelected?: boolean, isDestructive?: boolean }[] }} props
 */
export function PopupMenu({ label, items, children }) {
  const styles = useStyles();
  const menuRef = useRef(null);

  return (
    <Menu ref={menuRef} renderer={PopupMenuRenderer} onOpen={Keyboard.dismiss}>
      <MenuTrigger
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        customStyles={{
          TriggerTouchableComponent: TouchableOpacity,
          triggerWrapper: styles.trigger,
        }}
      >
        {children ?? <Icon name="dots-horizontal-circle-outline" size={24} />}
      </MenuTrigger>
      <MenuOptions
        renderOptionsContainer={(options) => (
          <PopupMenuContent onEscape={() => menuRef.current.close()}>{options}</PopupMenuContent>
        )}
        customStyles={{
          OptionTouchableComponent: TouchableOpacity,
          optionsContainer: styles.menu,
          optionWrapper: styles.item,
        }}
      >
        {items.map((item) => {
          const color = item.isDestructive ? 'error' : 'text';
          const icon = item.isSelected ? 'check' : item.icon;
          return (
            <MenuOption
              key={item.label}
              accessibilityRole="menuitem"
              aria-selected={item.isSelected}
              onSelect={item.onSelect}
            >
              <AppText
                variant={item.isSelected ? 'bodyStrong' : 'body'}
                color={color}
                style={styles.itemLabel}
              >
                {item.label}
              </AppText>
              {icon && <Icon name={icon} size={20} color={color} />}
            </MenuOption>
          );
        })}
      </MenuOptions>
    </Menu>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trigger: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
  menu: {
    width: 240,
    marginTop: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    shadowOpacity: 0.14,
    shadowRadius: 16,
    shadowOffset: { width: 0, height: 6 },
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  itemLabel: { flex: 1 },
}));
