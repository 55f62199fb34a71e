import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Figure } from '../../components/display/Figure';
import { FigureRow } from '../../components/display/FigureRow';
import { selectActivePhotoCount } from '../../store/backup/backupSelectors';
import { selectActiveRecords } from '../../store/records/recordSelectors';

function useRecordCount(type) {
  return useSelector((state) => selectActiveRecords(state, type).length);
}

export function StashFigures() {
  const countsByLabel = {
    Fabrics: useRecordCount('fabric'),
    Notions: useRecordCount('notion'),
    Projects: useRecordCount('project'),
    Patterns: useRecordCount('pattern'),
    Shopping: useRecordCount('shoppingItem'),
    Photos: useSelector(selectActivePhotoCount),
  };

  return (
    <FigureRow>
      {Object.entries(countsByLabel).map(([label, count]) => (
        <View key={label} style={styles.column}>
          <Figure label={label} value={count} />
        </View>
      ))}
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  // Equal widths align the two rows.
  column: { minWidth: '30%' },
});
