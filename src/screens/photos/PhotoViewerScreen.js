import { StatusBar } from 'expo-status-bar';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { usePaging } from '../../components/photos/usePaging';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

const MAX_ZOOM_SCALE = 6;

export function PhotoViewerScreen({ navigation, route }) {
  const { photoIds, initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { pageIndex, listProps } = usePaging(width, initialIndex);

  function renderPage({ item: photoId, index }) {
    return (
      // UIScrollView provides the pinch zoom and panning.
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        centerContent
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        style={{ width, height }}
      >
        <View accessible role="img" aria-label={`Photo ${index + 1} of ${photoIds.length}`}>
          <PhotoImage
            photoId={photoId}
            isFullSize
            contentFit="contain"
            placeholderIconSize={64}
            style={[styles.background, { width, height }]}
          />
        </View>
      </ScrollView>
    );
  }

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={() => navigation.goBack()}
      style={[styles.screen, styles.background]}
    >
      <StatusBar style="light" />
      <FlatList data={photoIds} renderItem={renderPage} {...listProps} />
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          label="Close"
          color="onViewer"
          onPress={() => navigation.goBack()}
          style={styles.pill}
        />
        {photoIds.length > 1 && (
          <View style={[styles.pill, styles.counter]}>
            <AppText variant="secondaryStrong" color="onViewer">
              {`${pageIndex + 1} of ${photoIds.length}`}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  background: { backgroundColor: colors.viewerBackground },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pill: { borderRadius: radii.pill, backgroundColor: colors.scrim },
  counter: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
