import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { SectionCard } from '../../../components/layout/SectionCard';
import { PhotoImage } from '../../../components/photos/PhotoImage';
import { radii } from '../../../theme/layout';

export function EnvelopeBackCard({ photoId }) {
  const navigation = useNavigation();

  return (
    <SectionCard icon="table-large" title="Back of the envelope">
      <Touchable
        aria-label="View the back of the envelope"
        onPress={() => navigation.navigate('PhotoViewer', { photoIds: [photoId], initialIndex: 0 })}
      >
        <PhotoImage photoId={photoId} isFullSize style={styles.photo} />
      </Touchable>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  photo: { height: 300, borderRadius: radii.field },
});
