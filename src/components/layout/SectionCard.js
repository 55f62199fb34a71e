import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { IconCircle } from '../icons/IconCircle';
import { Card } from './Card';

/** A titled card. Its header ends with `action` (TextButton props) or the `accessory` element. */
export function SectionCard({ icon, title, action, accessory, children }) {
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle name={icon} />
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action ? <TextButton {...action} /> : accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.sm + 1,
  },
  title: { flex: 1 },
});
