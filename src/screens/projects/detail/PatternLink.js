import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { formatProjectSize } from '../../../domain/projects/projectSize';
import { joinDetails } from '../../../domain/text';
import { MIN_TOUCH_TARGET } from '../../../theme/layout';
import { typography } from '../../../theme/typography';

const TARGET_PADDING = (MIN_TOUCH_TARGET - typography.secondary.lineHeight) / 2;

/** The project's pattern and size. It is plain text when there is no pattern card to open. */
export function PatternLink({ summary: { project, pattern, patternName } }) {
  const navigation = useNavigation();
  const sizeText = project.size ? `Size ${formatProjectSize(project.size, pattern)}` : null;

  if (!pattern) {
    const text = joinDetails([patternName, sizeText]);
    return text ? <AppText variant="secondary">{text}</AppText> : null;
  }
  return (
    <Touchable
      accessibilityHint="Opens the pattern"
      onPress={() => navigation.navigate('PatternDetail', { patternId: pattern.id })}
      style={styles.target}
    >
      <AppText variant="secondary">
        <AppText variant="secondaryStrong" color="primaryText">
          {pattern.name}
        </AppText>
        {sizeText && ` · ${sizeText}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: TARGET_PADDING, marginVertical: -TARGET_PADDING },
});
