import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Badge } from '../../components/display/Badge';
import { SectionCard } from '../../components/layout/SectionCard';

export function QuestionsCard({ questions, openQuestionCount, answers, onAnswer }) {
  if (questions.length === 0) {
    return null;
  }
  const badge =
    openQuestionCount > 0 ? (
      <Badge label={`${openQuestionCount} to answer`} tone="warning" />
    ) : (
      <Badge label="Answered" tone="success" />
    );

  return (
    <SectionCard icon="help" title="Questions" accessory={badge}>
      {questions.map(({ key, title, example, options }) => (
        <View key={key} style={styles.question}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{example}</AppText>
          <ChipGroup role="radiogroup" aria-label={title}>
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={answers[key] === value}
                onPress={() => onAnswer(key, value)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  question: { gap: 2 },
});
