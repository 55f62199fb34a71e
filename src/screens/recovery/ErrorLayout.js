import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/icons/IconCircle';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/layout';

/** A full-screen message with buttons as `children`. It needs neither the store nor a navigator. */
export function ErrorLayout({ icon, title, message, children }) {
  const styles = useStyles();

  return (
    <ScrollView
      contentInsetAdjustmentBehavior="always"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <IconCircle name={icon} tone="warning" size={72} />
      <AppText variant="title" role="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
  },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
}));
