import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { openMenu, selectMenuItem } from '../../../dev/testing/interactions';
import { renderWithOverlays } from '../../../dev/testing/renderWithOverlays';
import { OverlayFrameContext } from './overlayContexts';
import { PopupMenu } from './PopupMenu';
import { PopupMenuRenderer } from './PopupMenuRenderer';

function renderMenu(onSelect = jest.fn()) {
  return renderWithOverlays(
    <>
      <Text>Screen</Text>
      <PopupMenu label="More" items={[{ label: 'Duplicate', onSelect }]} />
    </>,
  );
}

async function renderOpenMenu() {
  await renderMenu();
  await openMenu('More');
  return screen.findByRole('menuitem');
}

jest.useFakeTimers();

test('calls onSelect of the chosen item', async () => {
  const onSelect = jest.fn();
  await renderMenu(onSelect);

  await selectMenuItem('More', 'Duplicate');

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('dismisses the keyboard, which would cover the menu', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderOpenMenu();

  expect(dismiss).toHaveBeenCalled();
});

test('hides the screen from VoiceOver while it is open', async () => {
  await renderOpenMenu();

  expect(screen.queryByText('Screen')).toBeNull();
});

test('takes the VoiceOver focus once it is laid out', async () => {
  fireEvent(await renderOpenMenu(), 'layout');

  expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe('focus');
});

test('returns to the screen on the escape gesture', async () => {
  fireEvent(await renderOpenMenu(), 'accessibilityEscape');

  expect(await screen.findByText('Screen')).toBeOnTheScreen();
});

test('positions itself relative to a provider below a navigation bar', () => {
  const layouts = {
    triggerLayout: { x: 16, y: 200, width: 44, height: 44 },
    optionsLayout: { width: 240, height: 100 },
  };

  render(
    <OverlayFrameContext value={{ x: 0, y: 56, width: 390, height: 731 }}>
      <PopupMenuRenderer testID="menu" layouts={layouts} />
    </OverlayFrameContext>,
  );

  expect(screen.getByTestId('menu')).toHaveStyle({ top: 144 });
});
