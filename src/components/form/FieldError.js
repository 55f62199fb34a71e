import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../AppText';

export function FieldError({ message, style }) {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="secondary" color="error" role="alert" style={style}>
      {message}
    </AppText>
  );
}
