import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/display/Notice';
import { FORM_ROUTE_NAMES } from '../stockRoutes';

/** Follows "Save and add another". One receipt often covers both fabrics and notions. */
export function SavedItemNotice({ kind, savedItem }) {
  const navigation = useNavigation();
  const otherKind = kind === 'fabric' ? 'notion' : 'fabric';

  function openOtherKindForm() {
    navigation.replace(FORM_ROUTE_NAMES[otherKind], { previousItem: savedItem });
  }

  return (
    <Notice
      tone="success"
      message={`${savedItem.name} is saved. The shop, date and receipt carry over.`}
      action={{ label: `Add a ${otherKind} instead`, onPress: openOtherKindForm }}
    />
  );
}
