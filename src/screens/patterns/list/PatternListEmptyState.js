import { EmptyState } from '../../../components/display/EmptyState';
import { PatternEnvelopeIllustration } from '../../../components/illustrations/PatternEnvelopeIllustration';

export function PatternListEmptyState({ hasPatterns, onAdd, onImport, onResetFilter }) {
  if (hasPatterns) {
    return (
      <EmptyState
        icon="magnify"
        title="No patterns match"
        message="Try other words or other sizes."
        secondaryAction={{ label: 'Show all patterns', onPress: onResetFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<PatternEnvelopeIllustration />}
      title="No patterns yet"
      message="Keep each pattern’s sizes and envelope to hand, with everything you have sewn from it."
      action={{ label: 'Add pattern', icon: 'plus', onPress: onAdd }}
      secondaryAction={{ label: 'Import a spreadsheet', onPress: onImport }}
    />
  );
}
