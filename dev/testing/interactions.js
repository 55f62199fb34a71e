import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';

/** Does not await the handler, which may itself be awaiting an alert. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function pressAlertButton(services, label) {
  return act(async () => services.alerts.pressButton(label));
}

export async function openMenu(menuLabel) {
  // MenuProvider renders no menu until it knows its own layout.
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  for (const provider of screen.UNSAFE_getAllByType(MenuProvider)) {
    await fireEventAsync(provider.findByType(View), 'layout', { nativeEvent: { layout } });
  }
  await pressButton(menuLabel);
}

export async function selectMenuItem(menuLabel, itemLabel) {
  await openMenu(menuLabel);
  await pressByRole('menuitem', itemLabel);
  await waitFor(() =>
    expect(screen.queryAllByRole('menuitem', { includeHiddenElements: true }).length).toBe(0),
  );
}

/** Turns the wheel of the open PickerSheet to `optionLabel` and confirms it. */
async function confirmPickerOption(optionLabel) {
  const picker = screen.UNSAFE_getByType(Picker);
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  await fireEventAsync(picker, 'valueChange', option.props.value);
  await pressButton('Done');
}

export async function selectPickerOption(fieldLabel, optionLabel) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await confirmPickerOption(optionLabel);
}

export async function selectDate(fieldLabel, calendarDate) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await fillField('Date picker', calendarDate);
  await pressButton('Done');
}
