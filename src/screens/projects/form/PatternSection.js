import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { NameSheet } from '../../../components/form/NameSheet';
import { PickerField } from '../../../components/form/PickerField';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { SectionCard } from '../../../components/layout/SectionCard';
import { formatProjectSize } from '../../../domain/projects/projectSize';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectAllowedSizes, selectPatternOptions } from '../../../store/projects/projectSelectors';
import { getOrCreatePattern } from '../../../store/projects/projectThunks';
import { selectActiveRecord } from '../../../store/records/recordSelectors';

/** `savedProject` is absent for a new project. */
export function PatternSection({ savedProject }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { setValue } = useFormContext();
  const nameSheet = useDisclosure();
  const patternId = useWatch({ name: 'patternId' });
  const patternOptions = useSelector(selectPatternOptions);
  const pattern = useSelector((state) => selectActiveRecord(state, 'pattern', patternId));
  const sizes = useSelector((state) => selectAllowedSizes(state, patternId, savedProject));
  const isSizeDisabled = !pattern && sizes.length === 0;

  function addPattern(name) {
    setValue('patternId', dispatch(getOrCreatePattern(name)).id, { shouldDirty: true });
  }

  function openPatternForm() {
    navigation.navigate('PatternForm', { patternId });
  }

  return (
    <SectionCard icon={RECORD_ICONS.pattern} title="Pattern and size">
      <PickerField
        name="patternId"
        label="Pattern"
        options={patternOptions}
        addAction={{ label: 'New pattern', onPress: nameSheet.open }}
      />
      <PickerField
        name="size"
        label="Size"
        options={sizes.map((size) => ({ value: size, label: formatProjectSize(size, pattern) }))}
        hint={isSizeDisabled ? 'Choose a pattern to pick one of its sizes.' : undefined}
        disabled={isSizeDisabled}
        addAction={pattern && { label: 'Add sizes to the pattern', onPress: openPatternForm }}
      />
      {nameSheet.isOpen && (
        <NameSheet
          title="New pattern"
          saveLabel="Add"
          onSave={addPattern}
          onClose={nameSheet.close}
        />
      )}
    </SectionCard>
  );
}
