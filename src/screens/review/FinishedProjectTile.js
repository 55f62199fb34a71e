import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { radii, spacing } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';

export function FinishedProjectTile({ project, style }) {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={[styles.tile, style]}
    >
      <PhotoImage
        photoId={project.photoIds?.[0]}
        placeholderIcon={RECORD_ICONS.project}
        style={styles.photo}
      />
      <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {project.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.field },
});
