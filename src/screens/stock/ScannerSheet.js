import * as Haptics from 'expo-haptics';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/overlays/Sheet';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/layout';

/** Closes and calls `onScan(code)` for the first barcode that the camera reads. */
export function ScannerSheet({ onScan, onClose }) {
  const styles = useStyles();
  const { ScannerView } = useServices().barcodeScanner;
  const hasScannedRef = useRef(false);

  function handleScan(code) {
    if (hasScannedRef.current) {
      return;
    }
    hasScannedRef.current = true;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onClose();
    onScan(code.trim());
  }

  return (
    <Sheet title="Scan a barcode" onClose={onClose}>
      <View style={styles.viewfinder}>
        <ScannerView onScan={handleScan} style={StyleSheet.absoluteFill} />
        <View style={styles.target} />
      </View>
      <AppText color="textSecondary" style={styles.hint}>
        Hold the label about 20 cm from the camera.
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 260,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  target: {
    width: 240,
    height: 120,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.onViewer,
    pointerEvents: 'none',
  },
  hint: { textAlign: 'center' },
}));
