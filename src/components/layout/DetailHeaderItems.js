import { TextButton } from '../controls/TextButton';
import { PopupMenu } from '../overlays/PopupMenu';
import { HeaderItems } from './HeaderItems';

/** The Edit button and the menu in a detail screen's navigation bar. */
export function DetailHeaderItems({ menuItems, onEdit }) {
  return (
    <HeaderItems
      right={
        <>
          <TextButton label="Edit" variant="headerAction" onPress={onEdit} />
          <PopupMenu label="More actions" items={menuItems} />
        </>
      }
    />
  );
}
