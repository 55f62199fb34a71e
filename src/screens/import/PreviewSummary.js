import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Notice } from '../../components/display/Notice';
import { formatCount } from '../../domain/text';
import { spacing } from '../../theme/layout';

/** The heading, notices and filters above the rows of the preview. */
export function PreviewSummary({ plan, filters, selectedFilter, onSelectFilter }) {
  if (plan.rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.summary}>
      <AppText variant="groupTitle" role="heading" style={styles.title}>
        Preview
      </AppText>
      {plan.invalidRowCount > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(plan.invalidRowCount, 'row')} can’t be added. Correct the file and import it again: nothing is added twice.`}
        />
      )}
      {plan.notices.map((message) => (
        <Notice key={message} message={message} />
      ))}
      {filters.length > 1 && (
        <ChipGroup role="radiogroup" aria-label="Rows to show">
          {filters.map((filter) => (
            <Chip
              key={filter.label}
              role="radio"
              label={filter.label}
              count={filter.rows.length}
              isSelected={filter === selectedFilter}
              onPress={() => onSelectFilter(filter)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: -spacing.xs },
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
