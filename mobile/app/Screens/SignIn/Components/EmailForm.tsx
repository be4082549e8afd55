import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import { emailSchema } from '@daylark/core';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

type EmailFormProps = {
  initialEmail: string;
  isSending: boolean;
  onSubmit: (email: string) => Promise<void>;
};

/** The server encodes an internationalized domain, so validation treats its letters as ASCII. */
const FORM_SCHEMA = object({
  email: emailSchema.transform((value: string) => value.replace(/(?<=@.*)[\u00c0-\uffff]/g, 'a')),
});

export function EmailForm({ initialEmail, isSending, onSubmit }: EmailFormProps): ReactElement {
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: FORM_SCHEMA,
    onSubmit: (values) => onSubmit(emailSchema.cast(values.email)),
  });
  const submitForm = (): void => void form.submitForm();

  return (
    <>
      <TextField
        label={SIGN_IN_TEXT.emailLabel}
        placeholder={SIGN_IN_TEXT.emailPlaceholder}
        value={form.values.email}
        error={form.submitCount > 0 ? form.errors.email : undefined}
        onChange={form.handleChange('email')}
        onSubmitEditing={submitForm}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={SIGN_IN_TEXT.sendLink} loading={isSending} onPress={submitForm} />
    </>
  );
}
