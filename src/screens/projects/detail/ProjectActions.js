import { useNavigation } from '@react-navigation/native';

import { DetailHeaderItems } from '../../../components/layout/DetailHeaderItems';
import { createRepeatProjectFields } from '../../../domain/projects/projectForm';
import { useProjectDeletion } from './useProjectDeletion';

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
    <DetailHeaderItems menuItems={menuItems} onEdit={() => openForm({ projectId: project.id })} />
  );
}
