import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import { shortCodeSchema } from '@daylark/core';
import { getApiError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { useSignIn } from '../hooks/useSignIn';

const FORM_SCHEMA = object({ shortCode: shortCodeSchema });

function getRequestErrorText(error: unknown): string | undefined {
  if (!error) return undefined;
  return getApiError(error)?.code === 'invalid_code' ? SIGN_IN_TEXT.codeEnded : getErrorText(error);
}

export function CodeForm({ email }: { email: string }): ReactElement {
  const { activeMethod, error, redeemShortCode } = useSignIn();
  const form = useFormik({
    initialValues: { shortCode: '' },
    validationSchema: FORM_SCHEMA,
    onSubmit: ({ shortCode }) => redeemShortCode(email, shortCode),
  });
  const submitForm = (): void => void form.submitForm();
  const inputError = form.submitCount > 0 ? form.errors.shortCode : undefined;

  /** The iOS number pad has no return key, so a code is sent when it first becomes complete. */
  function changeCode(shortCode: string): void {
    void form.setFieldValue('shortCode', shortCode);
    if (shortCodeSchema.isValidSync(shortCode) && !FORM_SCHEMA.isValidSync(form.values)) {
      void redeemShortCode(email, shortCode);
    }
  }

  return (
    <>
      <TextField
        label={SIGN_IN_TEXT.codeLabel}
        placeholder={SIGN_IN_TEXT.codePlaceholder}
        hint={SIGN_IN_TEXT.codeHint}
        value={form.values.shortCode}
        error={inputError ?? getRequestErrorText(error)}
        onChange={changeCode}
        onSubmitEditing={submitForm}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        label={SIGN_IN_TEXT.submitCode}
        loading={activeMethod !== null}
        onPress={submitForm}
      />
    </>
  );
}
