/** `currentAlert` is the alert on screen, or `null`. It stays open until `pressButton`. */
export function createFakeAlerts() {
  let resolveAlert;

  const alerts = {
    currentAlert: null,
    showAlert({ title, message, buttons = [{ label: 'OK' }] }) {
      alerts.currentAlert = { title, message, buttons };
      return new Promise((resolve) => {
        resolveAlert = resolve;
      });
    },
    pressButton(label) {
      const button = alerts.currentAlert?.buttons.find((candidate) => candidate.label === label);
      if (!button) {
        throw new Error(`No open alert has a button with label "${label}"`);
      }
      alerts.currentAlert = null;
      resolveAlert(button.value);
    },
  };
  return alerts;
}
