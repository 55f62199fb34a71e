import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/display/PagedList';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { SectionCard } from '../../../components/layout/SectionCard';
import { PatternProjectRow } from './PatternProjectRow';

const PAGE_SIZE = 20;

export function PatternProjectsCard({ projectSummaries }) {
  return (
    <SectionCard icon={RECORD_ICONS.project} title="Made from this pattern">
      {projectSummaries.length === 0 ? (
        <AppText color="textSecondary">No projects yet.</AppText>
      ) : (
        <PagedList
          items={projectSummaries}
          pageSize={PAGE_SIZE}
          renderItem={(summary) => <PatternProjectRow key={summary.id} summary={summary} />}
        />
      )}
    </SectionCard>
  );
}
