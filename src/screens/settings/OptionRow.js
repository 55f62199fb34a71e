import { ListRow } from '../../components/display/ListRow';
import { Icon } from '../../components/icons/Icon';

export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'primaryText' : 'text'}
      trailing={isSelected && <Icon name="check-circle" />}
      {...rowProps}
    />
  );
}
