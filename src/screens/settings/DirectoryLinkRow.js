import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectDirectoryEntries } from '../../store/directories/directorySelectors';
import { DIRECTORY_LABELS } from './directoryLabels';
import { SettingsRow } from './SettingsRow';

export function DirectoryLinkRow({ directoryType }) {
  const navigation = useNavigation();
  const entryCount = useSelector((state) => selectDirectoryEntries(state, directoryType).length);
  const { icon, title } = DIRECTORY_LABELS[directoryType];

  return (
    <SettingsRow
      icon={icon}
      title={title}
      valueText={String(entryCount)}
      onPress={() => navigation.navigate('Directory', { directoryType })}
    />
  );
}
