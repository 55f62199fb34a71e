import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { NameHeading } from '../../../components/display/NameHeading';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { PhotoImage } from '../../../components/photos/PhotoImage';
import { listPhotoIds } from '../../../domain/photos';
import { radii, spacing } from '../../../theme/layout';

export function PatternHeader({ pattern }) {
  const navigation = useNavigation();

  function openPhoto() {
    if (pattern.photoId) {
      navigation.navigate('PhotoViewer', { photoIds: listPhotoIds(pattern), initialIndex: 0 });
    } else {
      navigation.navigate('PatternForm', { patternId: pattern.id });
    }
  }

  return (
    <View style={styles.header}>
      <Touchable aria-label={pattern.photoId ? 'View photo' : 'Add a photo'} onPress={openPhoto}>
        <PhotoImage
          photoId={pattern.photoId}
          placeholderIcon={RECORD_ICONS.pattern}
          placeholderIconSize={38}
          style={styles.photo}
        />
      </Touchable>
      <View style={styles.text}>
        <NameHeading name={pattern.name} />
        {Boolean(pattern.source) && (
          <AppText color="textSecondary" selectable>
            {pattern.source}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.lg },
  photo: { width: 96, height: 128, borderRadius: radii.field },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
