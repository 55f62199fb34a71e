import { DropdownPill } from '../../../components/controls/DropdownPill';
import { PopupMenu } from '../../../components/overlays/PopupMenu';
import { PROJECT_STATUS_LABELS } from '../../../domain/projects/statusLabels';

const FILTER_LABELS = { all: 'All', ...PROJECT_STATUS_LABELS };

export function StatusFilterMenu({ statusFilter, onChange }) {
  const items = Object.entries(FILTER_LABELS).map(([value, label]) => ({
    label,
    isSelected: value === statusFilter,
    onSelect: () => onChange(value),
  }));

  return (
    <PopupMenu label={`Status filter: ${FILTER_LABELS[statusFilter]}`} items={items}>
      <DropdownPill label={FILTER_LABELS[statusFilter]} />
    </PopupMenu>
  );
}
