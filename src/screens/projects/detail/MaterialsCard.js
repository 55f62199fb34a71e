import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { SectionCard } from '../../../components/layout/SectionCard';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectProjectMaterialUses } from '../../../store/projects/materialSelectors';
import { spacing } from '../../../theme/layout';
import { AddMaterialSheet } from '../../materials/AddMaterialSheet';
import { MaterialUseSheet } from '../../materials/MaterialUseSheet';
import { MaterialRow } from './MaterialRow';

export function MaterialsCard({ projectId }) {
  const materialUses = useSelector((state) => selectProjectMaterialUses(state, projectId));
  const addSheet = useDisclosure();
  const [selectedUseId, setSelectedUseId] = useState(null);
  const selectedUse = materialUses.find(({ id }) => id === selectedUseId);

  return (
    <SectionCard
      icon={RECORD_ICONS.fabric}
      title="Materials"
      action={{ label: 'Add material', onPress: addSheet.open }}
    >
      {materialUses.length === 0 ? (
        <AppText color="textSecondary">
          Add fabrics and notions from your stash to see what this project costs.
        </AppText>
      ) : (
        <View style={styles.rows}>
          {materialUses.map((materialUse) => (
            <MaterialRow
              key={materialUse.id}
              materialUse={materialUse}
              onSelect={setSelectedUseId}
            />
          ))}
        </View>
      )}
      {addSheet.isOpen && <AddMaterialSheet projectId={projectId} onClose={addSheet.close} />}
      {selectedUse && (
        <MaterialUseSheet materialUse={selectedUse} onClose={() => setSelectedUseId(null)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs, marginVertical: -spacing.xs },
});
