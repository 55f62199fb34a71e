import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { BadgeRow } from '../../../components/display/BadgeRow';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Card } from '../../../components/layout/Card';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { formatSizeRange } from '../../../domain/sizes';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/layout';

export const PatternRow = memo(function PatternRow({ pattern, projectCount, onOpen }) {
  return (
    <Card onPress={() => onOpen(pattern.id)} style={styles.card}>
      <Thumbnail photoId={pattern.photoId} placeholderIcon={RECORD_ICONS.pattern} />
      <View style={styles.details}>
        <View>
          <AppText variant="rowTitle" numberOfLines={2}>
            {pattern.name}
          </AppText>
          {Boolean(pattern.source) && (
            <AppText variant="secondary" numberOfLines={1}>
              {pattern.source}
            </AppText>
          )}
        </View>
        <BadgeRow>
          {projectCount > 0 ? (
            <Badge label={formatCount(projectCount, 'project')} />
          ) : (
            <Badge label="No projects yet" tone="neutral" />
          )}
          {pattern.sizes.length > 0 && (
            <Badge label={formatSizeRange(pattern.sizes)} tone="neutral" />
          )}
        </BadgeRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
