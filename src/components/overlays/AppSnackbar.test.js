import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { snackbarShown } from '../../store/snackbar/snackbarSlice';
import { MAX_FONT_SCALES } from '../../theme/typography';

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
