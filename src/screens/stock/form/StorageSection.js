import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { SuggestionChips } from '../../../components/controls/SuggestionChips';
import { QuantityField } from '../../../components/form/QuantityField';
import { TextField } from '../../../components/form/TextField';
import { SectionCard } from '../../../components/layout/SectionCard';
import { suggestStoragePlaces } from '../../../domain/stock/storagePlaces';
import { selectStoragePlaces } from '../../../store/stock/stockListSelectors';

export function StorageSection({ kind }) {
  const { setValue } = useFormContext();
  const [storagePlace, unit] = useWatch({ name: ['storagePlace', 'unit'] });
  const storagePlaces = useSelector((state) => selectStoragePlaces(state, kind));

  return (
    <SectionCard icon="archive-outline" title="Storage">
      <View>
        <TextField name="storagePlace" label="Storage place" />
        <SuggestionChips
          suggestions={suggestStoragePlaces(storagePlaces, storagePlace)}
          onPress={(name) => setValue('storagePlace', name, { shouldDirty: true })}
        />
      </View>
      <QuantityField
        name="lowThreshold"
        label="Low-stock level"
        unit={unit}
        placeholder="0"
        hint="It is marked as low when this much or less is left."
      />
    </SectionCard>
  );
}
