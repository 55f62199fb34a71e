import { View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { FieldContainer } from '../../components/form/FieldContainer';
import { useMultiChoiceField } from '../../components/form/useMultiChoiceField';
import { COLOR_LABELS, formatColors } from '../../domain/stock/colorNames';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii } from '../../theme/layout';
import { ColorSwatch } from './ColorSwatch';

/** Edits the form's `colors`. The chosen colors are also named under the swatches. */
export function ColorField({ options = Object.keys(COLOR_LABELS) }) {
  const styles = useStyles();
  const { selectedValues, toggleValue } = useMultiChoiceField('colors');

  if (options.length === 0) {
    return null;
  }
  return (
    <FieldContainer label="Colour" hint={formatColors(selectedValues)}>
      <View role="group" aria-label="Colour" style={styles.swatches}>
        {options.map((color) => {
          const isSelected = selectedValues.includes(color);
          return (
            <Touchable
              key={color}
              role="checkbox"
              aria-label={COLOR_LABELS[color]}
              aria-checked={isSelected}
              onPress={() => toggleValue(color)}
              style={[styles.target, isSelected && styles.selectedTarget]}
            >
              <ColorSwatch color={color} size={34} />
            </Touchable>
          );
        })}
      </View>
    </FieldContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.transparent,
  },
  selectedTarget: { borderColor: colors.primaryText },
}));
