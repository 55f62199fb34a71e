import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../hooks/useServices';
import { selectUsesByProjectId } from '../../../store/projects/costSelectors';
import { selectHasShoppingItems } from '../../../store/projects/projectSelectors';
import { deleteProject } from '../../../store/projects/projectThunks';

const CANCEL_BUTTON = { label: 'Cancel', value: null, style: 'cancel' };

function createDeleteButton(label, options) {
  return { label, value: options, style: 'destructive' };
}

function createDeletionAlert(project, { hasMaterials, hasShoppingItems }) {
  const consequences = [
    hasMaterials && 'Its materials return to stock, unless you choose to keep them as used.',
    hasShoppingItems && 'Its shopping items move to “No project”.',
    project.sold && 'Its sale no longer counts in Year in review.',
  ].filter(Boolean);
  const deleteButtons = hasMaterials
    ? [
        createDeleteButton('Delete, return to stock', { shouldKeepMaterialsUsed: false }),
        createDeleteButton('Delete, keep as used', { shouldKeepMaterialsUsed: true }),
      ]
    : [createDeleteButton('Delete', { shouldKeepMaterialsUsed: false })];

  return {
    title: `Delete “${project.name}”?`,
    message: consequences.join(' ') || 'Your stock and shopping list stay as they are.',
    buttons: [...deleteButtons, CANCEL_BUTTON],
  };
}

/** Returns a function that asks how to delete `project`, then deletes it and leaves its screen. */
export function useProjectDeletion(project) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { alerts } = useServices();
  const hasMaterials = useSelector((state) => selectUsesByProjectId(state).has(project.id));
  const hasShoppingItems = useSelector((state) => selectHasShoppingItems(state, project.id));

  return async function requestDeletion() {
    const alert = createDeletionAlert(project, { hasMaterials, hasShoppingItems });
    const deletionOptions = await alerts.showAlert(alert);
    if (deletionOptions) {
      navigation.goBack();
      dispatch(deleteProject(project, deletionOptions));
    }
  };
}
