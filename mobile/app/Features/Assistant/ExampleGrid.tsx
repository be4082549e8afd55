import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTION_STYLES } from './actionStyles';

const EXAMPLE_TYPES = ['createEvent', 'createTask', 'query', 'planWeek'] as const;

type ExampleGridProps = { remainingCount: number | null; onSelect: (text: string) => void };

export function ExampleGrid({ remainingCount, onSelect }: ExampleGridProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {ASSISTANT_TEXT.greeting}
      </AppText>
      <View style={styles.grid}>
        {EXAMPLE_TYPES.map((actionType) => {
          const { label, text } = ASSISTANT_TEXT.examples[actionType];
          const { icon, color } = ACTION_STYLES[actionType];
          return (
            <Card key={actionType} color={color} onPress={() => onSelect(text)} style={styles.card}>
              <View style={styles.labelRow}>
                <Icon name={icon} size={18} color={color} />
                <AppText variant="caption" color={color} style={styles.label}>
                  {label}
                </AppText>
              </View>
              <AppText variant="label">{ASSISTANT_TEXT.quote(text)}</AppText>
            </Card>
          );
        })}
      </View>
      {remainingCount !== null && (
        <AppText variant="caption" color="textMuted" style={styles.centered}>
          {ASSISTANT_TEXT.remainingRequests(remainingCount)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  card: { flexBasis: '40%', flexGrow: 1, gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
