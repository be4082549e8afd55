import { Button } from '@Components/Button';
import { pickChangedFields } from '@Components/Editor/useEditorForm';
import { TextField } from '@Components/Fields/TextField';
import { Sheet } from '@Components/Sheet';
import { LIFE_TEXT } from '@Constants/Text/life';
import { useConfirm } from '@Hooks/useConfirm';
import { DISCARD_CONFIRMATION } from '@Hooks/useDiscardGuard';
import { useOpenCount } from '@Hooks/useOpenCount';
import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';

type NameFormSheetProps<Values> = {
  visible: boolean;
  title: string;
  namePlaceholder: string;
  submitLabel: string;
  /** Read each time the sheet opens. */
  initialValues: Values;
  /** A yup schema. */
  schema: object;
  /** Returns whether the record was saved. */
  onSubmit: (values: Values, changedFields: Partial<Values>) => boolean;
  onClose: () => void;
  renderFields: (values: Values, setFields: (fields: Partial<Values>) => void) => ReactNode;
};

/** A sheet that creates or edits a named record. Closing it with changes asks first. */
export function NameFormSheet<Values extends { name: string }>(
  props: NameFormSheetProps<Values>,
): ReactElement {
  return <NameForm key={useOpenCount(props.visible)} {...props} />;
}

function NameForm<Values extends { name: string }>(
  props: NameFormSheetProps<Values>,
): ReactElement {
  const confirm = useConfirm();
  const form = useFormik<Values>({
    initialValues: props.initialValues,
    validationSchema: props.schema,
    onSubmit: (values, { setSubmitting }): void => {
      // `isSubmitting` stays true after a save, so a second tap on the closing sheet adds nothing.
      if (props.onSubmit(values, pickChangedFields(form.initialValues, values))) props.onClose();
      else setSubmitting(false);
    },
  });
  const { name } = form.values;
  const showsError = form.submitCount > 0 || name.trim() !== '';

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  function setFields(fields: Partial<Values>): void {
    void form.setValues((values) => ({ ...values, ...fields }));
  }

  async function requestClose(): Promise<void> {
    if (!form.dirty || (await confirm(DISCARD_CONFIRMATION))) props.onClose();
  }

  return (
    <Sheet
      visible={props.visible}
      title={props.title}
      onClose={() => void requestClose()}
      footer={<Button label={props.submitLabel} onPress={submitForm} />}
    >
      <TextField
        autoFocus={form.initialValues.name === ''}
        label={LIFE_TEXT.name}
        placeholder={props.namePlaceholder}
        returnKeyType="done"
        value={name}
        error={showsError ? form.getFieldMeta('name').error : undefined}
        onChange={(text) => void form.setFieldValue('name', text)}
        onSubmitEditing={submitForm}
      />
      {props.renderFields(form.values, setFields)}
    </Sheet>
  );
}
