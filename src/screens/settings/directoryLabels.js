import { RECORD_ICONS } from '../../components/icons/recordIcons';

/** How each DirectoryType is presented. `itemNoun` names one of the things that use an entry. */
export const DIRECTORY_LABELS = {
  materialType: {
    title: 'Material types',
    icon: RECORD_ICONS.fabric,
    itemNoun: 'fabric',
    emptyMessage: 'Add the kinds of fabric that you sew with, such as jersey or denim.',
  },
  notionCategory: {
    title: 'Notion categories',
    icon: RECORD_ICONS.notion,
    itemNoun: 'notion',
    emptyMessage: 'Add the kinds of notion that you keep, such as buttons or zips.',
  },
  shop: {
    title: 'Shops',
    icon: 'storefront-outline',
    itemNoun: 'item',
    emptyMessage: 'Add the shops that you buy from, to remember where each purchase came from.',
  },
};
