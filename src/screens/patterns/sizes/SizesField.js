import { useFormContext } from 'react-hook-form';

import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Input } from '../../../components/controls/Input';
import { TextButton } from '../../../components/controls/TextButton';
import { FieldContainer } from '../../../components/form/FieldContainer';
import { useFormField } from '../../../components/form/useFormField';
import { parseSizeText, SIZE_PRESETS } from '../../../domain/patterns/patternSizes';
import { RemovableSizeChips } from './RemovableSizeChips';

/** Edits the form values of `createSizeValues`. */
export function SizesField() {
  const { clearErrors, setError } = useFormContext();
  const { value: sizes, onChange: setSizes, error, containerRef } = useFormField('sizes');
  const { value: sizeText, onChange: setSizeText } = useFormField('sizeText');

  /** Returns whether the sizes in `text` were valid and added. */
  function addSizes(text) {
    const result = parseSizeText(text, sizes);
    if (result.error) {
      setError('sizes', { message: result.error });
      return false;
    }
    setSizes(result.value);
    return true;
  }

  function addTypedSizes() {
    if (addSizes(sizeText)) {
      changeSizeText('');
    }
  }

  function changeSizeText(text) {
    clearErrors('sizes');
    setSizeText(text);
  }

  function removeSize(size) {
    clearErrors('sizes');
    setSizes(sizes.filter((otherSize) => otherSize !== size));
  }

  return (
    <>
      <RemovableSizeChips sizes={sizes} onRemove={removeSize} />
      <FieldContainer
        ref={containerRef}
        label="Add sizes"
        hint="Separate several with commas."
        error={error}
      >
        <Input
          aria-label="Add sizes"
          placeholder="Such as 10, 12, 14"
          value={sizeText}
          onChangeText={changeSizeText}
          onSubmitEditing={addTypedSizes}
          submitBehavior={sizeText === '' ? 'blurAndSubmit' : 'submit'}
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          hasError={Boolean(error)}
          trailing={sizeText !== '' && <TextButton label="Add" onPress={addTypedSizes} />}
        />
      </FieldContainer>
      <FieldContainer label="Or add a common run">
        <ChipGroup>
          {SIZE_PRESETS.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              aria-label={`Add sizes ${preset.label}`}
              onPress={() => addSizes(preset.sizeText)}
            />
          ))}
        </ChipGroup>
      </FieldContainer>
    </>
  );
}
