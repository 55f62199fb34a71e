function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function showAlert({ title, message, buttons = [{ label: 'OK' }] }) {
  return new Promise((resolve) => {
    const dialog = createElement('dialog', {
      className: 'alert',
      role: 'alertdialog',
      ariaLabel: title,
    });
    const createButton = ({ label, value, style = 'default' }) =>
      createElement('button', {
        textContent: label,
        className: style,
        onclick() {
          dialog.remove();
          resolve(value);
        },
      });

    dialog.append(
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message ?? '' }),
      ...buttons.filter(({ style }) => style !== 'cancel').map(createButton),
      ...buttons.filter(({ style }) => style === 'cancel').map(createButton),
    );
    // An iOS alert closes only through one of its buttons.
    dialog.oncancel = (event) => event.preventDefault();
    document.body.append(dialog);
    dialog.showModal();
  });
}

export const previewAlerts = { showAlert };
