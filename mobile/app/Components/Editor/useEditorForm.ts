import type { Edit } from '@daylark/core';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useRoute } from '@react-navigation/native';
import type { NewRecordParams } from '@Types/navigation';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { prepareDataForValidation, useFormik } from 'formik';
import { useRef, useState } from 'react';

type EditorFormOptions<Values> = {
  /** Undefined for a new record. */
  recordId: string | undefined;
  /** Read once, so that a sync never replaces what the user is typing. */
  initialValues: Values;
  /** A yup schema. */
  schema: { cast: (values: Values) => object; isValidSync: (values: object) => boolean };
  toCreateEdit: (id: string, fields: Values) => Edit;
  toUpdateEdit: (id: string, changedFields: Partial<Values>) => Edit;
  /** Fields that are only valid together: if one changes, all are sent. */
  coupledFields?: readonly (keyof Values)[];
  savedText: string;
};

export type EditorForm<Values> = {
  id: string;
  values: Values;
  /** Increases each time `validateValues` fails. */
  failureCount: number;
  setFields: (fields: Partial<Values>) => void;
  getError: (name: keyof Values) => string | undefined;
  getFieldProps: <Name extends keyof Values>(
    name: Name,
  ) => {
    value: Values[Name];
    error: string | undefined;
    onChange: (value: Values[Name] | null) => void;
  };
  /** Shows every error and resolves to whether there is none. */
  validateValues: () => Promise<boolean>;
  save: () => Promise<void>;
  /** Saves the validated form and `edits`, all or none, and closes the screen on success. */
  submitWith: (...edits: Edit[]) => boolean;
  closeScreen: () => void;
};

export function pickChangedFields<Values extends object>(
  previous: Values,
  next: Values,
  coupledFields: readonly (keyof Values)[] = [],
): Partial<Values> {
  const isChanged = (name: keyof Values): boolean =>
    JSON.stringify(previous[name]) !== JSON.stringify(next[name]);
  const names = (Object.keys(next) as (keyof Values)[]).filter(isChanged);
  if (coupledFields.some(isChanged)) names.push(...coupledFields);
  return Object.fromEntries(names.map((name) => [name, next[name]])) as Partial<Values>;
}

/** Form state for one record. `Values` has the record's own field names and formats. */
export function useEditorForm<Values extends { title: string }>(
  options: EditorFormOptions<Values>,
): EditorForm<Values> {
  const { recordId, schema } = options;
  const submitEdit = useSubmitEdit();
  const params: NewRecordParams | undefined = useRoute().params;
  const [id] = useState(() => recordId ?? params?.newId ?? createId());
  const [failureCount, setFailureCount] = useState(0);
  const isSavedRef = useRef(false);
  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validationSchema: schema,
    onSubmit: submitValues,
  });
  // A new record's prefilled title is text that the user typed or spoke on the previous screen.
  const hasUnsavedTitle = !recordId && formik.values.title.trim() !== '';
  const closeScreen = useDiscardGuard(formik.dirty || hasUnsavedTitle);

  function normalizeValues(values: Values): Values {
    return { ...values, ...schema.cast(values) };
  }

  function listFormEdits(): Edit[] {
    const fields = normalizeValues(formik.values);
    if (!recordId) return [options.toCreateEdit(id, fields)];
    const initialFields = normalizeValues(formik.initialValues);
    const changedFields = pickChangedFields(initialFields, fields, options.coupledFields);
    return Object.keys(changedFields).length > 0 ? [options.toUpdateEdit(id, changedFields)] : [];
  }

  function submitWith(...otherEdits: Edit[]): boolean {
    // A second tap can arrive before the screen has closed.
    if (isSavedRef.current) return false;
    const edits = [...listFormEdits(), ...otherEdits];
    if (edits.length > 0 && !submitEdit(edits)) return false;
    isSavedRef.current = true;
    closeScreen();
    return true;
  }

  function submitValues(): void {
    if (submitWith() && (formik.dirty || !recordId)) showNotice({ text: options.savedText });
  }

  /** Valid values bypass `validateForm` and `submitForm`, whose every phase renders the form. */
  async function validateValues(): Promise<boolean> {
    if (schema.isValidSync(prepareDataForValidation(formik.values))) return true;
    await formik.validateForm();
    setFailureCount((count) => count + 1);
    return false;
  }

  /** An empty field is an error only after an attempt to save. */
  function getError(name: keyof Values): string | undefined {
    const error = formik.errors[name];
    const isVisible = failureCount > 0 || formik.values[name] !== '';
    return isVisible && typeof error === 'string' ? error : undefined;
  }

  return {
    id,
    values: formik.values,
    failureCount,
    setFields: (fields) => void formik.setValues((values) => ({ ...values, ...fields })),
    getError,
    getFieldProps: (name) => ({
      value: formik.values[name],
      error: getError(name),
      onChange: (value) => void formik.setFieldValue(String(name), value),
    }),
    validateValues,
    save: async () => {
      if (await validateValues()) submitValues();
    },
    submitWith,
    closeScreen,
  };
}
