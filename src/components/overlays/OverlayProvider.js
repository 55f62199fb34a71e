import { PortalProvider } from '@gorhom/portal';
import { useMemo, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET } from '../../theme/layout';
import { OverlayFrameContext, OverlayStackContext } from './overlayContexts';

/**
 * Hosts sheets and popup menus. The root has one, and each modal screen needs its own, because a
 * native modal is presented above the root's.
 */
export function OverlayProvider({ children }) {
  const insets = useSafeAreaInsets();
  const contentRef = useRef(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, ...Dimensions.get('window') });
  const [overlayIds, setOverlayIds] = useState([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  // PopupMenu opens one target's height below the position that the library computes.
  const safeArea = { paddingBottom: insets.bottom + MIN_TOUCH_TARGET };

  function measureFrame() {
    contentRef.current?.measure((x, y, width, height, pageX, pageY) =>
      setFrame({ x: pageX, y: pageY, width, height }),
    );
  }

  return (
    <OverlayFrameContext value={frame}>
      <OverlayStackContext value={stack}>
        <MenuProvider skipInstanceCheck customStyles={{ safeArea }}>
          <PortalProvider>
            <View
              ref={contentRef}
              collapsable={false}
              accessibilityElementsHidden={overlayIds.length > 0}
              onLayout={measureFrame}
              style={styles.content}
            >
              {children}
            </View>
          </PortalProvider>
        </MenuProvider>
      </OverlayStackContext>
    </OverlayFrameContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
