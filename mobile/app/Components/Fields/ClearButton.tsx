import { IconButton } from '@Components/IconButton';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import type { ReactElement } from 'react';

type ClearButtonProps = { fieldLabel: string; onPress: () => void };

export function ClearButton({ fieldLabel, onPress }: ClearButtonProps): ReactElement {
  return (
    <IconButton
      icon="close-circle"
      variant="plain"
      color="textMuted"
      label={FIELDS_TEXT.formatClearLabel(fieldLabel)}
      onPress={onPress}
    />
  );
}
