import { StyleSheet, View } from 'react-native';

import { FieldContainer } from '../../../components/form/FieldContainer';
import { PhotoListField } from '../../../components/form/PhotoListField';
import { SectionCard } from '../../../components/layout/SectionCard';
import { PHOTO_TILE_SIZE } from '../../../components/photos/AddPhotoTile';
import { spacing } from '../../../theme/layout';

export function PatternPhotosSection() {
  return (
    <SectionCard icon="camera-outline" title="Photos">
      <View style={styles.columns}>
        <View style={styles.column}>
          <FieldContainer label="Front">
            <PhotoListField name="photoIds" maxCount={1} />
          </FieldContainer>
        </View>
        <View style={styles.column}>
          <FieldContainer label="Back of the envelope">
            {/* Receipt resolution keeps the small print of the size chart legible. */}
            <PhotoListField
              name="envelopeBackPhotoIds"
              purpose="receipt"
              noun="envelope photo"
              maxCount={1}
            />
          </FieldContainer>
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexGrow: 1, flexBasis: 2 * PHOTO_TILE_SIZE + spacing.md },
});
