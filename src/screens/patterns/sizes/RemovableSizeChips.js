import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { formatSize, sortSizes } from '../../../domain/sizes';

/** `actionLabel` precedes the size in each chip's accessibility label. */
export function RemovableSizeChips({ sizes, actionLabel = 'Remove size', onRemove }) {
  if (sizes.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {sortSizes(sizes).map((size) => (
        <Chip
          key={size}
          label={formatSize(size)}
          aria-label={`${actionLabel} ${formatSize(size)}`}
          trailingIcon="close"
          onPress={() => onRemove(size)}
        />
      ))}
    </ChipGroup>
  );
}
