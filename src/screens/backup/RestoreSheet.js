import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { hasVisibleChanges } from '../../domain/backup/restoreSummary';
import { formatCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { RestoreSummary } from './RestoreSummary';
import { UndeleteOptions } from './UndeleteOptions';

/** Shows what restoring `backup` would do. `onConfirm` receives the record types to undelete. */
export function RestoreSheet({ backup, summary, onConfirm, onClose }) {
  const deletedTypes = summary.deletedSince.map(({ type }) => type);
  const form = useForm({
    defaultValues: Object.fromEntries(deletedTypes.map((type) => [type, false])),
  });
  const switchValues = useWatch({ control: form.control });
  const undeleteTypes = deletedTypes.filter((type) => switchValues[type]);
  const hasChanges = hasVisibleChanges(summary) || undeleteTypes.length > 0;
  const canUndelete = deletedTypes.length > 0;
  const canRestore = hasChanges || canUndelete;
  const footer = canRestore ? (
    <Button label="Restore" disabled={!hasChanges} onPress={() => onConfirm(undeleteTypes)} />
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Sheet title="Restore backup" footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{`Made on ${formatCalendarDate(toCalendarDate(backup.createdAt))}`}</AppText>
      {!canRestore && (
        <Notice tone="success" message="Everything in this backup is already here." />
      )}
      <RestoreSummary summary={summary} />
      {canUndelete && (
        <FormProvider {...form}>
          <UndeleteOptions groups={summary.deletedSince} />
        </FormProvider>
      )}
    </Sheet>
  );
}
