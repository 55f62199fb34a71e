import { useNavigation } from '@react-navigation/native';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/layout';
import { Touchable } from '../controls/Touchable';
import { PhotoImage } from './PhotoImage';
import { usePaging } from './usePaging';

const ASPECT_RATIO = 1.8;

/** Pages through `photoIds` at the width of a ScrollScreen's column. A tap opens the viewer. */
export function PhotoPager({ photoIds }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const { pageIndex, listProps } = usePaging(width);

  function renderPage({ item: photoId, index }) {
    return (
      <Touchable
        aria-label={`View photo ${index + 1} of ${photoIds.length}`}
        onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex: index })}
      >
        <PhotoImage
          photoId={photoId}
          isFullSize
          placeholderIconSize={44}
          style={{ width, height: width / ASPECT_RATIO }}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.pager}>
      <FlatList data={photoIds} renderItem={renderPage} {...listProps} />
      {photoIds.length > 1 && (
        <View style={styles.indicator}>
          {photoIds.map((photoId, index) => (
            <View key={photoId} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { overflow: 'hidden', borderRadius: radii.card },
  indicator: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onViewer },
  activeDot: { width: 20 },
}));
