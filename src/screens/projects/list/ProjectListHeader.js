import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../../components/controls/SearchInput';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/layout';

const COUNT_SUFFIXES = {
  want: 'in your sewing queue',
  inProgress: 'in progress',
  completed: 'completed',
};

/** `projectCount` counts the projects that pass `statusFilter`, whatever the `query`. */
export function ProjectListHeader({ statusFilter, projectCount, query, onQueryChange }) {
  if (projectCount === 0) {
    return <ScreenTitle title="Projects" />;
  }
  const subtitle =
    statusFilter === 'all'
      ? formatCount(projectCount, 'project')
      : `${projectCount} ${COUNT_SUFFIXES[statusFilter]}`;

  return (
    <View style={styles.header}>
      <ScreenTitle title="Projects" subtitle={subtitle} />
      <SearchInput
        label="Search projects"
        placeholder="Project or pattern name"
        value={query}
        onChangeText={onQueryChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
