import { TextField } from '@Components/Fields/TextField';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { INPUT_LIMITS } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type RequestFieldProps = {
  label: string;
  placeholder?: string;
  autoFocus: boolean;
  value: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
};

export function RequestField({ onSubmit, ...fieldProps }: RequestFieldProps): ReactElement {
  const styles = useStyles();
  const text = fieldProps.value.trim();

  function submitText(): void {
    if (text) onSubmit(text);
  }

  return (
    <View style={styles.row}>
      <TextField
        {...fieldProps}
        maxLength={INPUT_LIMITS.assistantTextLength}
        enterKeyHint="send"
        onSubmitEditing={submitText}
        style={styles.field}
      />
      <Touchable
        aria-label={ASSISTANT_TEXT.send}
        disabled={!text}
        onPress={submitText}
        style={styles.button}
      >
        <Icon name="arrow-up" size={24} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  button: {
    width: SIZES.field,
    height: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
