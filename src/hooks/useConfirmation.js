import { useServices } from './useServices';

/** Returns functions that show a native alert and resolve to whether the owner confirmed. */
export function useConfirmation() {
  const { alerts } = useServices();

  function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
  }) {
    return alerts.showAlert({
      title,
      message,
      buttons: [
        { label: cancelLabel, value: false, style: 'cancel' },
        { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : 'default' },
      ],
    });
  }

  function confirmDiscard() {
    return confirmAction({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  return { confirmAction, confirmDiscard };
}
