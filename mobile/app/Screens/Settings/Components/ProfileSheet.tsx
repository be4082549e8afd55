import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import type { PickerVisibility } from '@Components/Fields/types';
import { Sheet } from '@Components/Sheet';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { userSchema } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useUpdateUser } from '../hooks/useUpdateUser';

/** The form state outlives the sheet, so an unsaved name is still there on reopening. */
export function ProfileSheet({ visible, onClose }: PickerVisibility): ReactElement {
  const user = useUser();
  const updateUser = useUpdateUser();
  const form = useFormik({
    initialValues: { name: user.name ?? '' },
    enableReinitialize: true,
    validationSchema: userSchema,
    onSubmit(fields) {
      if (updateUser(fields)) onClose();
    },
  });
  const saveProfile = (): void => void form.submitForm();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={SETTINGS_TEXT.profile}
      footer={<Button label={SETTINGS_TEXT.save} onPress={saveProfile} />}
    >
      <TextField
        label={SETTINGS_TEXT.name}
        value={form.values.name}
        error={form.errors.name}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChange={(name) => void form.setFieldValue('name', name)}
        onSubmitEditing={saveProfile}
      />
    </Sheet>
  );
}
