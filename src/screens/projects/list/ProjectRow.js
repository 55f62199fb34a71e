import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { BadgeRow } from '../../../components/display/BadgeRow';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Card } from '../../../components/layout/Card';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/layout';
import { formatPatternAndSize, formatStatus } from './projectRowText';

const STATUS_TONES = { want: 'primary', inProgress: 'neutral', completed: 'success' };

function listBadges(summary) {
  return [
    { label: formatStatus(summary), tone: STATUS_TONES[summary.project.status] },
    summary.project.sold && { label: 'Sold', tone: 'primary' },
    summary.needsItems && { label: 'Needs items', tone: 'warning' },
  ].filter(Boolean);
}

export const ProjectRow = memo(function ProjectRow({ summary, onOpen }) {
  const { formatMoney } = useFormatters();
  const { name } = summary.project;
  const details = formatPatternAndSize(summary);
  const costText = formatMoney(summary.cost);
  const badges = listBadges(summary);

  return (
    <Card
      aria-label={[name, details, costText, ...badges.map(({ label }) => label)].join(', ')}
      testID="project-row"
      onPress={() => onOpen(summary.id)}
      style={styles.card}
    >
      <Thumbnail photoId={summary.photoId} placeholderIcon={RECORD_ICONS.project} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="rowTitle">{costText}</AppText>
        </View>
        <AppText variant="secondary" numberOfLines={2} style={styles.details}>
          {details}
        </AppText>
        <BadgeRow>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </BadgeRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  details: { marginTop: 1, marginBottom: spacing.xs },
});
