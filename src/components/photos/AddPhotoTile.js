import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';

export const PHOTO_TILE_SIZE = 70;

export function AddPhotoTile({ icon, label, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <Icon name={icon} size={24} />
      <AppText variant="secondary" color="primaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
  },
}));
