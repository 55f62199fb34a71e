import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

const COLLAPSE_OFFSET = 44;

/** Returns scroll props that show `title` in the navigation bar once the large title scrolls away. */
export function useCollapsingTitle(title) {
  const navigation = useNavigation();
  const [isCollapsed, setIsCollapsed] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: isCollapsed ? title : '' });
  }, [navigation, isCollapsed, title]);

  return {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}
