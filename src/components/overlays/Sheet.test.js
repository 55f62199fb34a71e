import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, Text, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { fillField, pressAlertButton } from '../../../dev/testing/interactions';
import { renderWithOverlays } from '../../../dev/testing/renderWithOverlays';
import { spacing } from '../../theme/layout';
import { Sheet } from './Sheet';

const KEYBOARD_HEIGHT = 336;

function NameInput() {
  const [name, setName] = useState('');
  return <TextInput aria-label="Name" value={name} onChangeText={setName} />;
}

function ScreenWithSheets({ titles, ...sheetProps }) {
  return (
    <>
      <Text>Screen</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} {...sheetProps}>
          <NameInput />
        </Sheet>
      ))}
    </>
  );
}

function emitKeyboardEvent(eventName) {
  const subscriptions = KeyboardEvents.addListener.mock.calls.filter(
    ([name]) => name === eventName,
  );
  return act(async () =>
    subscriptions.forEach(([, listener]) => listener({ height: KEYBOARD_HEIGHT })),
  );
}

const getFooters = () => screen.getAllByTestId('sheet-footer', { includeHiddenElements: true });

beforeEach(() => KeyboardEvents.addListener.mockClear());

test('stays open when the owner keeps unsaved changes', async () => {
  const onClose = jest.fn();
  const { services } = await renderWithOverlays(
    <Sheet title="Item" hasUnsavedChanges onClose={onClose} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pressAlertButton(services, 'Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

test('does not inherit the state of the sheet that it replaces', async () => {
  await renderWithOverlays(<ScreenWithSheets titles={['Item']} />);
  await fillField('Name', 'Linen');

  await screen.rerenderAsync(<ScreenWithSheets titles={['Shop']} />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

describe('with the keyboard', () => {
  test.each([false, true])('lifts the footer when isFullHeight is %p', async (isFullHeight) => {
    await renderWithOverlays(<ScreenWithSheets titles={['Item']} isFullHeight={isFullHeight} />);

    await emitKeyboardEvent('keyboardWillShow');

    expect(getFooters()[0]).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT + spacing.md });
  });

  test('lowers the footer as soon as the keyboard starts to hide', async () => {
    await renderWithOverlays(<ScreenWithSheets titles={['Item']} />);
    await emitKeyboardEvent('keyboardWillShow');

    await emitKeyboardEvent('keyboardWillHide');

    expect(getFooters()[0]).toHaveStyle({ paddingBottom: spacing.md });
  });

  test('does not lift a covered sheet', async () => {
    await renderWithOverlays(<ScreenWithSheets titles={['Item', 'Shop']} />);

    await emitKeyboardEvent('keyboardWillShow');

    expect(getFooters()[0]).toHaveStyle({ paddingBottom: spacing.md });
  });

  test('scrolls the focused input into the shrunken viewport', async () => {
    const input = { measureLayout: (ancestor, callback) => callback(0, 400, 300, 44) };
    await renderWithOverlays(<ScreenWithSheets titles={['Item']} />);
    await emitKeyboardEvent('keyboardWillShow');
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    await fireEventAsync(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 300 });
  });
});

describe('with VoiceOver', () => {
  test('exposes only the topmost sheet', async () => {
    await renderWithOverlays(<ScreenWithSheets titles={['Item', 'Shop']} />);

    expect(screen.getByText(/^(Screen|Item|Shop)$/)).toHaveTextContent('Shop');
  });

  test.each([
    [['Item'], 'Item'],
    [[], 'Screen'],
  ])('once only %p remains, exposes %s', async (titles, expectedText) => {
    await renderWithOverlays(<ScreenWithSheets titles={['Item', 'Shop']} />);

    await screen.rerenderAsync(<ScreenWithSheets titles={titles} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('closes on the escape gesture', async () => {
    const onClose = jest.fn();
    await renderWithOverlays(<Sheet title="Item" onClose={onClose} />);

    await fireEventAsync(screen.getByLabelText('Item'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
