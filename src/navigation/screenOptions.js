import { Platform } from 'react-native';

import { getBackTitle } from './backTitle';

/** Screens draw their own large title; `useCollapsingTitle` fills `headerTitle` after a scroll. */
export function getStackScreenOptions({ navigation, route, theme }) {
  return {
    headerTitle: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: 17, fontWeight: '600', color: theme.colors.text },
    headerTintColor: theme.colors.primary,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'default',
    headerBackTitle: getBackTitle(navigation.getState().routes, route),
  };
}

export const MODAL_SCREEN_OPTIONS = {
  // An iPad form sheet floats above the screen's bottom edge, from which keyboard offsets count.
  presentation: Platform.isPad ? 'fullScreenModal' : 'modal',
};

export const FULL_SCREEN_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'fade',
  headerShown: false,
};
