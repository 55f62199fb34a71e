import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { snackbarShown } from '../../store/snackbar/snackbarSlice';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { UNDO_DURATION_MS } from './SnackbarTimer';

test.each([
  ['Linen deleted', MAX_FONT_SCALES.text],
  ['Undo', MAX_FONT_SCALES.title],
])('limits the font scale of "%s" to %d', async (text, expectedScale) => {
  const { store } = await renderApp();

  await act(async () =>
    store.dispatch(snackbarShown({ message: 'Linen deleted', undoWrites: [] })),
  );

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('keeps its timer running across a navigation', async () => {
  const { store } = await renderApp();
  await act(async () =>
    store.dispatch(snackbarShown({ message: 'Linen deleted', undoWrites: [] })),
  );
  await act(() => jest.advanceTimersByTimeAsync(UNDO_DURATION_MS / 2));
  await pressButton('New fabric');
  const message = screen.getByText('Linen deleted');

  await act(() => jest.advanceTimersByTimeAsync(UNDO_DURATION_MS / 2));

  expect(message).not.toBeOnTheScreen();
});
