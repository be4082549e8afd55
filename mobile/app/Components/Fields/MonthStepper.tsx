import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import { addMonths, formatMonth, type LocalDate } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type MonthStepperProps = { month: LocalDate; onChange: (month: LocalDate) => void };

const TEXT = FIELDS_TEXT.date;

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={TEXT.previousMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="bodyStrong" aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={TEXT.nextMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
