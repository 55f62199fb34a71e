import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { IconButton } from '../../components/controls/IconButton';

/** A round checkbox with haptic feedback. `label` is the accessibility label. */
export function TickCircle({ label, isChecked, onToggle }) {
  function handlePress() {
    impactAsync(ImpactFeedbackStyle.Light);
    onToggle();
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      icon={isChecked ? 'check-circle' : 'circle-outline'}
      color={isChecked ? 'primaryText' : 'textSecondary'}
      size={28}
      onPress={handlePress}
    />
  );
}
