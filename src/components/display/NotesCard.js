import { AppText } from '../AppText';
import { SectionCard } from '../layout/SectionCard';

export function NotesCard({ notes }) {
  if (!notes) {
    return null;
  }
  return (
    <SectionCard icon="note-text-outline" title="Notes">
      <AppText selectable>{notes}</AppText>
    </SectionCard>
  );
}
