import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PickerField } from '../../components/form/PickerField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { useFormField } from '../../components/form/useFormField';
import { PROJECT_STATUS_OPTIONS } from '../../domain/projects/statusLabels';

const MODE_OPTIONS = [
  { value: 'existing', label: 'Existing project' },
  { value: 'new', label: 'New project' },
];

function toProjectOption({ id, name, status }) {
  return { value: id, label: status === 'completed' ? `${name} (completed)` : name };
}

/** Chooses one of `projects`, or names a new project. */
export function ProjectChoiceFields({ projects }) {
  const { value: projectMode, onChange } = useFormField('projectMode');

  return (
    <>
      {projects.length > 0 && (
        <SegmentedControl
          label="Use in"
          options={MODE_OPTIONS}
          value={projectMode}
          onChange={onChange}
        />
      )}
      {projectMode === 'existing' ? (
        <PickerField
          name="projectId"
          label="Project"
          emptyLabel="Not chosen"
          options={projects.map(toProjectOption)}
        />
      ) : (
        <>
          <TextField name="projectName" label="Project name" />
          <SegmentedField name="projectStatus" label="Status" options={PROJECT_STATUS_OPTIONS} />
        </>
      )}
    </>
  );
}
