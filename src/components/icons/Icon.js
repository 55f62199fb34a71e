import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { SewingButtonIcon } from './SewingButtonIcon';
import { SpoolIcon } from './SpoolIcon';

const SVG_ICONS = { 'sewing-button': SewingButtonIcon, spool: SpoolIcon };

/** A decorative icon. `name` is a MaterialCommunityIcons name or a key of `SVG_ICONS`. */
export function Icon({ name, size = 22, color = 'primaryText' }) {
  const { colors } = useTheme();
  const SvgIcon = SVG_ICONS[name];

  if (SvgIcon) {
    return <SvgIcon size={size} color={colors[color]} />;
  }
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
