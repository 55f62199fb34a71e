import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/display/Notice';
import { PagedList } from '../../components/display/PagedList';
import { spacing } from '../../theme/layout';
import { UnsyncedRecordRow } from './UnsyncedRecordRow';

const PAGE_SIZE = 5;

export function UnsyncedRecordList({ message, entries }) {
  return (
    <View style={styles.list}>
      <Notice tone="warning" message={message} />
      <PagedList
        items={entries}
        pageSize={PAGE_SIZE}
        renderItem={(entry) => <UnsyncedRecordRow key={entry.record.id} entry={entry} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
