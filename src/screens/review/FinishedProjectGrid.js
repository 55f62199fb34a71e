import { StyleSheet } from 'react-native';

import { PagedList } from '../../components/display/PagedList';
import { spacing } from '../../theme/layout';
import { FinishedProjectTile } from './FinishedProjectTile';

const COLUMN_COUNT = 4;
const PAGE_SIZE = 6 * COLUMN_COUNT;

export function FinishedProjectGrid({ projects }) {
  return (
    <PagedList
      items={projects}
      pageSize={PAGE_SIZE}
      renderItem={(project) => (
        <FinishedProjectTile key={project.id} project={project} style={styles.tile} />
      )}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
});
