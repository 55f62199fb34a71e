import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { spacing } from '../../theme/layout';

export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <AppText variant="groupTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
});
