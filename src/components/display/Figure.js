import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

/** A headline number under its label. */
export function Figure({ label, value, color }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="headline" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%' },
});
