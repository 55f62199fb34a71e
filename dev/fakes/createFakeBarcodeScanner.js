import { TextInput } from 'react-native';

function ScannerView({ onScan }) {
  return <TextInput aria-label="Barcode" onChangeText={onScan} />;
}

export function createFakeBarcodeScanner({ isPermitted = true } = {}) {
  return { requestPermission: async () => isPermitted, ScannerView };
}
