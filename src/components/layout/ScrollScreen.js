import { ScrollView } from 'react-native';

import { useCollapsingTitle } from '../../hooks/useCollapsingTitle';
import { screenContent } from '../../theme/layout';

/** The props that every scrolling screen shares, whether it is a ScrollView or a FlatList. */
export const SCREEN_SCROLL_PROPS = {
  contentContainerStyle: screenContent,
  contentInsetAdjustmentBehavior: 'automatic',
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
};

/** A scrolling column of cards. `title` appears in the navigation bar after scrolling. */
export function ScrollScreen({ title, children }) {
  const titleProps = useCollapsingTitle(title);

  return (
    <ScrollView {...SCREEN_SCROLL_PROPS} {...titleProps}>
      {children}
    </ScrollView>
  );
}
