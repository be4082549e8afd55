import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { SPACING } from '@Constants/Theme';
import type { AssistantChoice } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type ChoiceListProps = { choices: AssistantChoice[]; onSelect: (choice: AssistantChoice) => void };

export function ChoiceList({ choices, onSelect }: ChoiceListProps): ReactElement {
  if (choices.some(({ detail }) => detail)) {
    return (
      <Card style={styles.card}>
        {choices.map((choice) => (
          <ListRow
            key={choice.id}
            icon="calendar-blank"
            iconColor="primaryText"
            title={choice.label}
            subtitle={choice.detail}
            onPress={() => onSelect(choice)}
          />
        ))}
      </Card>
    );
  }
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
  card: { paddingVertical: SPACING.xs },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
