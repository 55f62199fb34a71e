import { PortalProvider } from '@gorhom/portal';
import { MenuProvider } from 'react-native-popup-menu';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET } from '../../theme/layout';

/**
 * Hosts sheets and popup menus. The root has one, and each modal screen needs its own, because a
 * native modal is presented above the root's.
 */
export function OverlayProvider({ children }) {
  const insets = useSafeAreaInsets();
  // PopupMenu opens one target's height below the position that the library computes.
  const safeArea = { paddingBottom: insets.bottom + MIN_TOUCH_TARGET };

  return (
    <MenuProvider skipInstanceCheck customStyles={{ safeArea }}>
      <PortalProvider>{children}</PortalProvider>
    </MenuProvider>
  );
}
