import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/display/ListRow';
import { IconCircle } from '../../components/icons/IconCircle';
import { MAX_FONT_SCALES } from '../../theme/typography';

export function SettingsRow({ icon, title, valueText, ...rowProps }) {
  return (
    <ListRow
      accessible
      aria-label={valueText ? `${title}: ${valueText}` : title}
      title={title}
      leading={<IconCircle name={icon} />}
      trailing={
        Boolean(valueText) && (
          <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
            {valueText}
          </AppText>
        )
      }
      hasChevron={Boolean(rowProps.onPress)}
      {...rowProps}
    />
  );
}
