import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { TextField } from '@Components/Fields/TextField';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { SPACING } from '@Constants/Theme';
import { addDays, type LocalDate, type Task, taskSchema } from '@daylark/core';
import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateChips } from './EstimateChips';

export type QuickTaskFields = Pick<Task, 'title' | 'due' | 'estimateMin'>;

type QuickTaskFormProps = {
  today: LocalDate;
  initialTitle: string;
  onTitleChange: (title: string) => void;
  /** Returns whether the task was saved. */
  onSubmit: (fields: QuickTaskFields) => boolean;
};

function OptionGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label" color="textMuted" style={styles.groupLabel}>
        {label}
      </AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

export function QuickTaskForm({
  today,
  initialTitle,
  onTitleChange,
  onSubmit,
}: QuickTaskFormProps): ReactElement {
  const form = useFormik<QuickTaskFields>({
    initialValues: { title: initialTitle, due: today, estimateMin: null },
    validationSchema: taskSchema,
    // `isSubmitting` stays true after a save, so a second tap on the closing sheet adds nothing.
    onSubmit: (fields, { setSubmitting }) => setSubmitting(onSubmit(fields)),
  });
  const { title, due, estimateMin } = form.values;
  const dueOptions = [
    { label: QUICK_ADD_TEXT.today, value: today },
    { label: QUICK_ADD_TEXT.tomorrow, value: addDays(today, 1) },
    { label: QUICK_ADD_TEXT.noDate, value: null },
  ];

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={QUICK_ADD_TEXT.titleLabel}
        placeholder={QUICK_ADD_TEXT.titlePlaceholder}
        returnKeyType="done"
        value={title}
        error={form.touched.title ? form.errors.title : undefined}
        onChange={(text) => {
          void form.setFieldValue('title', text);
          onTitleChange(text);
        }}
        onSubmitEditing={submitForm}
      />
      <View style={styles.groups}>
        <OptionGroup label={QUICK_ADD_TEXT.due}>
          <ChipRow>
            {dueOptions.map(({ label, value }) => (
              <Chip
                key={label}
                label={label}
                selected={value === due}
                onPress={() => void form.setFieldValue('due', value)}
              />
            ))}
          </ChipRow>
        </OptionGroup>
        <OptionGroup label={QUICK_ADD_TEXT.estimate}>
          <EstimateChips
            value={estimateMin}
            onSelect={(value) =>
              void form.setFieldValue('estimateMin', value === estimateMin ? null : value)
            }
          />
        </OptionGroup>
      </View>
      <Button icon="plus" label={QUICK_ADD_TEXT.addTask} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  groups: { gap: SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  groupLabel: { minWidth: 42 },
  options: { maxWidth: '100%' },
});
