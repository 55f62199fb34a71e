import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { capitalizeFirstLetter } from '../../domain/text';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { spacing } from '../../theme/layout';
import { AddPhotoTile, PHOTO_TILE_SIZE } from '../photos/AddPhotoTile';
import { EditablePhotoTile } from '../photos/EditablePhotoTile';
import { useFormField } from './useFormField';
import { useFormScreen } from './useFormScreen';

/**
 * Edits an array of photo ids, of which the first is the cover.
 *
 * @param {{ purpose?: 'photo' | 'receipt' }} props A receipt is stored larger and has no cover.
 */
export function PhotoListField({
  name,
  purpose = 'photo',
  noun = purpose,
  maxCount = MAX_PHOTO_COUNT,
}) {
  const { getValues } = useFormContext();
  const { value: photoIds, onChange } = useFormField(name);
  const { trackPendingTask } = useFormScreen();
  const pickPhotos = usePhotoPicker(purpose);
  const [isImporting, setIsImporting] = useState(false);
  const hasCover = purpose === 'photo' && photoIds.length > 1;
  const listOtherIds = (photoId) => photoIds.filter((id) => id !== photoId);

  async function addPhotos(source) {
    setIsImporting(true);
    const addedIds = await pickPhotos(source, maxCount - photoIds.length);
    onChange([...getValues(name), ...addedIds]);
    setIsImporting(false);
  }

  return (
    <View style={styles.tiles}>
      {photoIds.map((photoId, index) => (
        <EditablePhotoTile
          key={photoId}
          photoId={photoId}
          label={`${capitalizeFirstLetter(noun)} ${index + 1}`}
          isCover={hasCover && index === 0}
          onMakeCover={
            hasCover && index > 0 ? () => onChange([photoId, ...listOtherIds(photoId)]) : undefined
          }
          onRemove={() => onChange(listOtherIds(photoId))}
        />
      ))}
      {isImporting && <ActivityIndicator aria-label={`Adding ${noun}`} style={styles.progress} />}
      {!isImporting && photoIds.length < maxCount && (
        <>
          <AddPhotoTile
            icon="camera-plus-outline"
            label="Camera"
            aria-label={`Add ${noun} from camera`}
            onPress={() => trackPendingTask(addPhotos('camera'))}
          />
          <AddPhotoTile
            icon="image-multiple-outline"
            label="Library"
            aria-label={`Add ${noun} from library`}
            onPress={() => trackPendingTask(addPhotos('library'))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  progress: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
});
