import { useWatch } from 'react-hook-form';

import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { SectionCard } from '../../../components/layout/SectionCard';
import { isBeingCompleted } from '../../../domain/projects/status';

export function DatesSection({ previousStatus }) {
  const [status, finishDate] = useWatch({ name: ['status', 'finishDate'] });
  const isFinishingToday = !finishDate && isBeingCompleted(previousStatus, status);

  return (
    <SectionCard icon="calendar-blank-outline" title="Dates">
      <FieldRow>
        <DateField name="startDate" label="Start date" isClearable />
        <DateField
          name="finishDate"
          label="Finish date"
          hint={isFinishingToday ? 'Today, if not set' : undefined}
          isClearable
        />
      </FieldRow>
    </SectionCard>
  );
}
