import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';

import { createProjectValues, parseProjectValues } from '../../../domain/projects/projectForm';
import { getChangedFields } from '../../../domain/records';
import { useInitialSelector } from '../../../hooks/useInitialSelector';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { getCurrentDate } from '../../../store/device/deviceSlice';
import { selectAllowedSizes } from '../../../store/projects/projectSelectors';
import { createProject, updateProject } from '../../../store/projects/projectThunks';
import { selectPlannedProjectCount } from '../../../store/projects/queueSelectors';
import { selectRecord } from '../../../store/records/recordSelectors';

/** Replaces the form with the project, in the Projects tab unless another screen covers the tabs. */
function openNewProject(navigation, projectId) {
  const params = { projectId };
  if (navigation.getState().routes.at(-2).name === 'Tabs') {
    navigation.popTo('Tabs', {
      screen: 'Projects',
      params: { screen: 'ProjectDetail', params, initial: false },
    });
  } else {
    navigation.replace('ProjectDetail', params);
  }
}

/** `savedProject` is the record as the form opened, and is absent for a new project. */
export function useProjectForm({ projectId, initialFields = {} } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const savedProject = useInitialSelector((state) => selectRecord(state, 'project', projectId));
  const form = useValidatedForm({
    defaultValues: createProjectValues(savedProject ?? initialFields),
    parseValues: (values, settings) =>
      parseProjectValues(values, settings, {
        previousStatus: savedProject?.status,
        plannedProjectCount: selectPlannedProjectCount(store.getState()),
        allowedSizes: selectAllowedSizes(store.getState(), values.patternId, savedProject),
        today: dispatch(getCurrentDate()),
      }),
  });

  function saveProject(fields) {
    if (savedProject) {
      dispatch(updateProject(projectId, getChangedFields(savedProject, fields)));
      navigation.goBack();
    } else {
      openNewProject(navigation, dispatch(createProject(fields)).id);
    }
  }

  return { form, savedProject, saveProject };
}
