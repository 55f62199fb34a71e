import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { TextButton } from '../controls/TextButton';
import { HeaderItems } from '../layout/HeaderItems';
import { useHasOpenOverlay } from '../overlays/useOverlayStack';

/**
 * The navigation bar of a modal form. A sheet's backdrop neither covers the bar nor stops the
 * modal's swipe down, so both ways out are disabled while a sheet or menu is open.
 */
export function FormHeader({ title }) {
  const navigation = useNavigation();
  const hasOpenOverlay = useHasOpenOverlay();

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: title, gestureEnabled: !hasOpenOverlay });
  }, [navigation, title, hasOpenOverlay]);

  return (
    <HeaderItems
      left={
        <TextButton
          label="Cancel"
          variant="headerAction"
          disabled={hasOpenOverlay}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
