import { IconButton } from '../../components/controls/IconButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermissionAlert } from '../../hooks/usePermissionAlert';
import { useServices } from '../../hooks/useServices';
import { ScannerSheet } from './ScannerSheet';

export function ScanButton({ onScan, style }) {
  const { barcodeScanner } = useServices();
  const showPermissionAlert = usePermissionAlert();
  const sheet = useDisclosure();

  async function openScanner() {
    if (await barcodeScanner.requestPermission()) {
      sheet.open();
    } else {
      showPermissionAlert('camera');
    }
  }

  return (
    <>
      <IconButton
        icon="barcode-scan"
        label="Scan a barcode"
        size={21}
        onPress={openScanner}
        style={style}
      />
      {sheet.isOpen && <ScannerSheet onScan={onScan} onClose={sheet.close} />}
    </>
  );
}
