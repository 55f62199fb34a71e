import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/display/Badge';
import { Notice } from '../../components/display/Notice';
import { Card } from '../../components/layout/Card';
import { describeRow } from '../../domain/import/describeRow';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/layout';

const STATUS_BADGES = {
  existing: { label: 'Already added', tone: 'neutral' },
  pending: { label: 'Needs your answer', tone: 'warning' },
};

export const PreviewRow = memo(function PreviewRow({ row, kind }) {
  const { summary, details } = describeRow(row, kind, useFormatters());
  const badge = STATUS_BADGES[row.status];

  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant="rowTitle"
            color={row.name ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.name}
          >
            {row.name || 'No name'}
          </AppText>
          <AppText variant="label">{`Row ${row.rowNumber}`}</AppText>
        </View>
        {Boolean(summary) && <AppText>{summary}</AppText>}
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
      </View>
      {badge && <Badge {...badge} style={styles.badge} />}
      {row.errors && (
        <Notice tone="error" message={`${row.errors.join(' ')} This row won’t be added.`} />
      )}
      {row.warnings.length > 0 && <Notice tone="warning" message={row.warnings.join('\n')} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  text: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
