import { fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pressAlertButton, pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const renderForm = () => renderApp({ route: { name: 'NotionForm' } });
const getNativeModal = () => screen.UNSAFE_getByType('RNSModalScreen');

async function swipeDownChangedForm() {
  const { services } = await renderForm();
  await fillField('Name', 'Zip');
  await fireEventAsync(getNativeModal(), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  return services;
}

test('lets iOS dismiss an unchanged form', async () => {
  await renderForm();

  expect(getNativeModal()).not.toHaveProp('preventNativeDismiss', true);
});

test('stops iOS from dismissing a changed form', async () => {
  await renderForm();

  await fillField('Name', 'Zip');

  expect(getNativeModal()).toHaveProp('preventNativeDismiss', true);
});

test('keeps the input when the owner swipes down and keeps editing', async () => {
  const services = await swipeDownChangedForm();

  await pressAlertButton(services, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zip');
});

test('closes when the owner swipes down and discards', async () => {
  const services = await swipeDownChangedForm();

  await pressAlertButton(services, 'Discard');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('disables the swipe down and Cancel while a sheet is open', async () => {
  await renderForm();

  await pressButton(/^Shop:/);

  expect(getNativeModal()).toHaveProp('gestureEnabled', false);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('labels a switch with the prop that the native component reads', async () => {
  await renderForm();

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Already in my stash');
});

test('tells VoiceOver that a field is required', async () => {
  await renderForm();

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Required');
});
