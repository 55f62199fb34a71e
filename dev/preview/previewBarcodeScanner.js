import { TextInput, View } from 'react-native';

/** Stands in for the camera: type a code and press Enter. */
function ScannerView({ onScan, style }) {
  return (
    <View style={[style, { justifyContent: 'center' }]}>
      <TextInput
        aria-label="Barcode"
        placeholder="Type a code, then press Enter"
        placeholderTextColor="silver"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={{ padding: 16, color: 'white', textAlign: 'center' }}
      />
    </View>
  );
}

export const previewBarcodeScanner = { requestPermission: async () => true, ScannerView };
