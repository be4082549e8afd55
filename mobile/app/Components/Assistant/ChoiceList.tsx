import { Button } from '@Components/Button';
import { SPACING } from '@Constants/Theme';
import type { AssistantChoice } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type ChoiceListProps = { choices: AssistantChoice[]; onSelect: (choice: AssistantChoice) => void };

export function ChoiceList({ choices, onSelect }: ChoiceListProps): ReactElement {
  return (
    <View style={styles.list}>
      {choices.map((choice) => (
        <Button
          key={choice.id}
          variant="secondary"
          label={choice.label}
          onPress={() => onSelect(choice)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
