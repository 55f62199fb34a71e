import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/display/ListRow';
import { Icon } from '../../components/icons/Icon';
import { IconCircle } from '../../components/icons/IconCircle';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../domain/text';
import { selectActiveRecords } from '../../store/records/recordSelectors';

export function ExportRow({ type, description, isSharing, onShare }) {
  const recordCount = useSelector((state) => selectActiveRecords(state, type).length);
  const subtitle =
    recordCount === 0 ? 'None yet' : joinDetails([formatCount(recordCount, 'row'), description]);

  return (
    <ListRow
      aria-label={`Export ${type}s`}
      accessibilityHint={subtitle}
      title={capitalizeFirstLetter(`${type}s`)}
      subtitle={subtitle}
      leading={<IconCircle name={RECORD_ICONS[type]} size={36} />}
      trailing={isSharing ? <ActivityIndicator /> : <Icon name="export-variant" />}
      disabled={recordCount === 0}
      onPress={() => onShare(type)}
    />
  );
}
