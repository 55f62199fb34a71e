import { Alert } from 'react-native';

import { alerts } from './alerts';

const BUTTONS = [
  { label: 'Cancel', value: false, style: 'cancel' },
  { label: 'Delete', value: true, style: 'destructive' },
];

const nativeAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

test('shows the title, the message and styled buttons', () => {
  alerts.showAlert({ title: 'Delete?', message: 'It is in use.', buttons: BUTTONS });

  expect(nativeAlert).toHaveBeenLastCalledWith('Delete?', 'It is in use.', [
    expect.objectContaining({ text: 'Cancel', style: 'cancel' }),
    expect.objectContaining({ text: 'Delete', style: 'destructive' }),
  ]);
});

test.each(BUTTONS)('resolves to $value when $label is pressed', async ({ label, value }) => {
  const result = alerts.showAlert({ title: 'Delete?', buttons: BUTTONS });
  const [, , nativeButtons] = nativeAlert.mock.lastCall;

  nativeButtons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(value);
});

test('offers OK when no buttons are given', () => {
  alerts.showAlert({ title: 'Saved' });

  expect(nativeAlert).toHaveBeenLastCalledWith('Saved', undefined, [
    expect.objectContaining({ text: 'OK' }),
  ]);
});
