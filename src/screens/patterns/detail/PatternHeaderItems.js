import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { DetailHeaderItems } from '../../../components/layout/DetailHeaderItems';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { deleteRecordWithUndo } from '../../../store/records/undoableWrites';

export function PatternHeaderItems({ pattern, hasProjects }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useConfirmation();

  async function deletePattern() {
    const isConfirmed = await confirmAction({
      title: `Delete “${pattern.name}”?`,
      message: hasProjects ? 'The projects made from it stay, and keep their sizes.' : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(deleteRecordWithUndo('pattern', pattern.id, 'Pattern deleted'));
    }
  }

  const menuItems = [
    {
      label: 'Delete pattern',
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: deletePattern,
    },
  ];

  return (
    <DetailHeaderItems
      menuItems={menuItems}
      onEdit={() => navigation.navigate('PatternForm', { patternId: pattern.id })}
    />
  );
}
