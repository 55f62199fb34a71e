import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/display/ListRow';
import { getRecordRoute, getRecordTypeLabel, selectRecordName } from './describeRecord';

export function UnsyncedRecordRow({ entry }) {
  const navigation = useNavigation();
  const name = useSelector((state) => selectRecordName(state, entry.record));
  const typeLabel = getRecordTypeLabel(entry.type);
  const route = getRecordRoute(entry);

  return (
    <ListRow
      title={name || typeLabel}
      subtitle={name && typeLabel}
      hasChevron={route !== null}
      onPress={route ? () => navigation.navigate(route.name, route.params) : undefined}
    />
  );
}
