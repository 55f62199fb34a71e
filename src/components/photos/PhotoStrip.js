import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Touchable } from '../controls/Touchable';
import { Thumbnail } from './Thumbnail';

/** Thumbnails that open the full-screen viewer. `noun` names one of them, such as "receipt". */
export function PhotoStrip({ photoIds, noun = 'photo', placeholderIcon }) {
  const navigation = useNavigation();

  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={`View ${noun} ${index + 1} of ${photoIds.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex: index })}
        >
          <Thumbnail photoId={photoId} size={72} placeholderIcon={placeholderIcon} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
