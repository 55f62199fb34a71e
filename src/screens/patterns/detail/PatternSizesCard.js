import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/layout/SectionCard';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { removePatternSize } from '../../../store/patterns/patternThunks';
import { RemovableSizeChips } from '../sizes/RemovableSizeChips';
import { SizesSheet } from '../sizes/SizesSheet';

export function PatternSizesCard({ pattern }) {
  const dispatch = useDispatch();
  const sheet = useDisclosure();

  return (
    <SectionCard
      icon="tape-measure"
      title="Sizes"
      action={{ label: 'Add sizes', onPress: sheet.open }}
    >
      <RemovableSizeChips
        sizes={pattern.sizes}
        onRemove={(size) => dispatch(removePatternSize(pattern.id, size))}
      />
      {pattern.sizes.length === 0 && (
        <AppText color="textSecondary">
          Add the sizes that it covers, to choose one for each project.
        </AppText>
      )}
      {sheet.isOpen && <SizesSheet pattern={pattern} onClose={sheet.close} />}
    </SectionCard>
  );
}
