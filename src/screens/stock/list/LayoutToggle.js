import { useDispatch } from 'react-redux';

import { IconButton } from '../../../components/controls/IconButton';
import { preferencesChanged } from '../../../store/settings/preferencesSlice';

const LAYOUT_ICONS = { list: 'format-list-bulleted', grid: 'view-grid-outline' };

export function LayoutToggle({ kind, layout }) {
  const dispatch = useDispatch();
  const otherLayout = layout === 'list' ? 'grid' : 'list';

  return (
    <IconButton
      icon={LAYOUT_ICONS[otherLayout]}
      label={`Show as ${otherLayout}`}
      size={22}
      onPress={() => dispatch(preferencesChanged({ [`${kind}Layout`]: otherLayout }))}
    />
  );
}
