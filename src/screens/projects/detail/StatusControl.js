import { useDispatch } from 'react-redux';

import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { PROJECT_STATUS_OPTIONS } from '../../../domain/projects/statusLabels';
import { useServices } from '../../../hooks/useServices';
import { changeProjectStatus } from '../../../store/projects/projectThunks';

export function StatusControl({ project }) {
  const dispatch = useDispatch();
  const { alerts } = useServices();

  function changeStatus(status) {
    const { error } = dispatch(changeProjectStatus(project, status));
    if (error) {
      alerts.showAlert({ title: 'Your queue is full', message: error });
    }
  }

  return (
    <SegmentedControl
      label="Status"
      options={PROJECT_STATUS_OPTIONS}
      value={project.status}
      onChange={changeStatus}
    />
  );
}
