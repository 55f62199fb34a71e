import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

const PERMISSION_ALERTS = {
  camera: {
    title: 'Camera access is off',
    message: 'To use the camera, open Settings, choose Pintuck and turn on Camera.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose photos, open Settings, choose Pintuck and allow access to Photos.',
  },
};

/** Returns `showPermissionAlert('camera' | 'library')`, which explains how to allow access. */
export function usePermissionAlert() {
  const { system } = useServices();
  const { confirmAction } = useConfirmation();

  return async function showPermissionAlert(source) {
    const alert = {
      ...PERMISSION_ALERTS[source],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    };
    if (await confirmAction(alert)) {
      await system.openSettings();
    }
  };
}
