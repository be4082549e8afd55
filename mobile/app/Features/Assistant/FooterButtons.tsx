import { Button } from '@Components/Button';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type DraftButtonsProps = {
  isConfirming: boolean;
  onCancel: () => void;
  onEdit: () => void;
  onConfirm: () => void;
};

type RecordingButtonsProps = { canSend: boolean; onCancel: () => void; onSend: () => void };

export function DraftButtons(props: DraftButtonsProps): ReactElement {
  const { isConfirming, onCancel, onEdit, onConfirm } = props;
  const secondaryProps = {
    variant: 'secondary',
    disabled: isConfirming,
    style: styles.secondary,
  } as const;
  return (
    <View style={styles.row}>
      <Button {...secondaryProps} label={ASSISTANT_TEXT.cancel} onPress={onCancel} />
      <Button {...secondaryProps} label={ASSISTANT_TEXT.edit} onPress={onEdit} />
      <Button
        label={ASSISTANT_TEXT.confirm}
        loading={isConfirming}
        onPress={onConfirm}
        style={styles.primary}
      />
    </View>
  );
}

export function RecordingButtons({
  canSend,
  onCancel,
  onSend,
}: RecordingButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={ASSISTANT_TEXT.cancel}
        onPress={onCancel}
        style={styles.secondary}
      />
      <Button
        icon="arrow-up"
        label={ASSISTANT_TEXT.send}
        disabled={!canSend}
        onPress={onSend}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
