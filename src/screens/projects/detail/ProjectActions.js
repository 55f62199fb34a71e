import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../../components/controls/TextButton';
import { HeaderItems } from '../../../components/layout/HeaderItems';
import { PopupMenu } from '../../../components/overlays/PopupMenu';
import { createRepeatProjectFields } from '../../../domain/projects/projectForm';
import { useProjectDeletion } from './useProjectDeletion';

/** The Edit button and the menu in the navigation bar. */
export function ProjectActions({ summary: { project, pattern }, onEditSale }) {
  const navigation = useNavigation();
  const requestDeletion = useProjectDeletion(project);
  const openForm = (params) => navigation.navigate('ProjectForm', params);
  const menuItems = [
    {
      label: 'Sew again',
      icon: 'repeat',
      onSelect: () => openForm({ initialFields: createRepeatProjectFields(project, pattern) }),
    },
    {
      label: project.sold ? 'Edit sale' : 'Mark as sold',
      icon: 'tag-outline',
      onSelect: onEditSale,
    },
    {
      label: 'Delete project',
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: requestDeletion,
    },
  ];

  return (
    <HeaderItems
      right={
        <>
          <TextButton
            label="Edit"
            variant="headerAction"
            onPress={() => openForm({ projectId: project.id })}
          />
          <PopupMenu label="More actions" items={menuItems} />
        </>
      }
    />
  );
}
