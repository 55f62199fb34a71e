import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'code93',
    'itf14',
    'datamatrix',
    'qr',
  ],
};

async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

/** Calls `onScan(code)` repeatedly for as long as a barcode is in view. */
function ScannerView({ onScan, style }) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

export const barcodeScanner = { requestPermission, ScannerView };
