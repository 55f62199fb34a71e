import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { IconCircle } from '../icons/IconCircle';

/** Takes an `illustration` element or an `icon` name. Each action holds the props of a Button. */
export function EmptyState({ illustration, icon, title, message, action, secondaryAction }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconCircle name={icon} size={72} />}
      <View style={styles.text}>
        <AppText variant="headline" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: 56,
  },
  text: { gap: spacing.sm, maxWidth: 290 },
  centered: { textAlign: 'center' },
  actions: { gap: spacing.xs, minWidth: 220 },
  button: { paddingHorizontal: spacing.xl },
});
