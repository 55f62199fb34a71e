import { FormScreen } from '../../components/form/FormScreen';
import { PhotoListField } from '../../components/form/PhotoListField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { Card } from '../../components/layout/Card';
import { SectionCard } from '../../components/layout/SectionCard';
import { PROJECT_STATUS_OPTIONS } from '../../domain/projects/statusLabels';
import { DatesSection } from './form/DatesSection';
import { PatternSection } from './form/PatternSection';
import { SaleSection } from './form/SaleSection';
import { useProjectForm } from './form/useProjectForm';

/** Route params: `{ projectId }` to edit a project, or optional `{ initialFields }` for a new one. */
export function ProjectFormScreen({ route }) {
  const { form, savedProject, saveProject } = useProjectForm(route.params);

  return (
    <FormScreen
      form={form}
      title={savedProject ? 'Edit project' : 'New project'}
      saveLabel="Save project"
      onSave={saveProject}
    >
      <SectionCard icon={RECORD_ICONS.project} title="Project">
        <PhotoListField name="photoIds" />
        <TextField name="name" label="Name" isRequired placeholder="What are you sewing?" />
        <SegmentedField name="status" label="Status" options={PROJECT_STATUS_OPTIONS} />
      </SectionCard>
      <PatternSection savedProject={savedProject} />
      <DatesSection previousStatus={savedProject?.status} />
      <SaleSection />
      <Card>
        <TextField
          name="notes"
          label="Notes"
          placeholder="Alterations, fit, what to change next time"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
