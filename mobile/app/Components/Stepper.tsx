import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

type StepperProps = {
  /** The formatted value. */
  text: string;
  decrementLabel: string;
  incrementLabel: string;
  canDecrement?: boolean;
  canIncrement?: boolean;
  onStep: (direction: -1 | 1) => void;
};

export function Stepper({
  text,
  decrementLabel,
  incrementLabel,
  canDecrement = true,
  canIncrement = true,
  onStep,
}: StepperProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconButton
        icon="minus"
        label={decrementLabel}
        disabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="display"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      <IconButton
        icon="plus"
        label={incrementLabel}
        disabled={!canIncrement}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  text: { flex: 1, textAlign: 'center' },
});
