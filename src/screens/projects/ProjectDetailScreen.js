import { useSelector } from 'react-redux';

import { NotesCard } from '../../components/display/NotesCard';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SectionCard } from '../../components/layout/SectionCard';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectProjectSummary } from '../../store/projects/projectSelectors';
import { NeedToBuyCard } from '../shopping/NeedToBuyCard';
import { CostCard } from './detail/CostCard';
import { MaterialsCard } from './detail/MaterialsCard';
import { ProjectActions } from './detail/ProjectActions';
import { ProjectHeader } from './detail/ProjectHeader';
import { SaleSheet } from './detail/SaleSheet';
import { StatusControl } from './detail/StatusControl';

export function ProjectDetailScreen({ route }) {
  const { projectId } = route.params;
  const summary = useSelector((state) => selectProjectSummary(state, projectId));
  const saleSheet = useDisclosure();

  if (!summary) {
    return <MissingRecordScreen noun="project" />;
  }
  const { project } = summary;

  return (
    // "Sew again" reuses this route for the new project, which must open scrolled to the top.
    <ScrollScreen key={projectId} title={project.name}>
      <ProjectActions summary={summary} onEditSale={saleSheet.open} />
      <ProjectHeader summary={summary} />
      <StatusControl project={project} />
      <CostCard summary={summary} onEditSale={saleSheet.open} />
      <MaterialsCard projectId={projectId} />
      <NeedToBuyCard projectId={projectId} />
      {project.photoIds?.length > 1 && (
        <SectionCard icon="image-multiple-outline" title="Photos">
          <PhotoStrip photoIds={project.photoIds} />
        </SectionCard>
      )}
      <NotesCard notes={project.notes} />
      {saleSheet.isOpen && <SaleSheet project={project} onClose={saleSheet.close} />}
    </ScrollScreen>
  );
}
