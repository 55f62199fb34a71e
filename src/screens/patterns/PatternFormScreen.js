import { useDispatch } from 'react-redux';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { Card } from '../../components/layout/Card';
import { SectionCard } from '../../components/layout/SectionCard';
import { createPatternValues, parsePatternValues } from '../../domain/patterns/patternForm';
import { useInitialSelector } from '../../hooks/useInitialSelector';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { selectRecord } from '../../store/records/recordSelectors';
import { saveChangedFields } from '../../store/records/saveChanges';
import { saveRecord } from '../../store/records/saveRecords';
import { PatternPhotosSection } from './form/PatternPhotosSection';
import { SizesField } from './sizes/SizesField';

export function PatternFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const initialPattern = useInitialSelector((state) =>
    selectRecord(state, 'pattern', route.params?.patternId),
  );
  const form = useValidatedForm({
    defaultValues: createPatternValues(initialPattern ?? {}),
    parseValues: parsePatternValues,
  });

  function createPattern(fields) {
    const { id: patternId } = dispatch(saveRecord('pattern', fields));
    navigation.popTo('Tabs', {
      screen: 'Projects',
      params: { screen: 'PatternDetail', params: { patternId }, initial: false },
    });
  }

  function saveChanges(fields) {
    dispatch(saveChangedFields('pattern', initialPattern, fields));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={initialPattern ? 'Edit pattern' : 'New pattern'}
      saveLabel="Save pattern"
      onSave={initialPattern ? saveChanges : createPattern}
    >
      <PatternPhotosSection />
      <SectionCard icon={RECORD_ICONS.pattern} title="Pattern">
        <TextField name="name" label="Name" isRequired />
        <TextField name="source" label="Source" placeholder="Designer, book or magazine" />
      </SectionCard>
      <SectionCard icon="tape-measure" title="Sizes">
        <SizesField />
      </SectionCard>
      <Card>
        <TextField
          name="notes"
          label="Notes"
          placeholder="Fit, alterations, fabric needed"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
