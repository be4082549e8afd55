import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { CLEARABLE_FIELD_WIDTH, FieldRow } from '@Components/Editor/FieldRow';
import { pickChangedFields } from '@Components/Editor/useEditorForm';
import { DateField } from '@Components/Fields/DateField';
import { DurationField } from '@Components/Fields/DurationField';
import { SelectField } from '@Components/Fields/SelectField';
import { TextField } from '@Components/Fields/TextField';
import { TimeField } from '@Components/Fields/TimeField';
import { Sheet } from '@Components/Sheet';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { IMPORT_TEXT, IMPORT_TYPE_TEXT } from '@Constants/Text/imports';
import {
  getDefaultEventMin,
  getImportedTaskTitle,
  IMPORT_ITEM_TYPES,
  type ImportItemFields,
  importItemSchema,
  INPUT_LIMITS,
  type ReviewItem,
} from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';
import { DISCARD_CONFIRMATION } from '@Hooks/useDiscardGuard';
import { useOpenCount } from '@Hooks/useOpenCount';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { ITEM_APPEARANCE } from '../itemAppearance';
import { EventSwitch } from './EventSwitch';

const TEXT = IMPORT_TEXT.item;
const NEW_ITEM: ImportItemFields = {
  title: '',
  date: null,
  time: null,
  type: 'assignment',
  eventMin: null,
};
const EVENT_PRESETS_MIN = [30, 60, 120, 180];
const TYPE_OPTIONS = IMPORT_ITEM_TYPES.map((type) => ({
  value: type,
  label: IMPORT_TYPE_TEXT[type].name,
  ...ITEM_APPEARANCE[type],
}));

type ItemSheetProps = {
  visible: boolean;
  /** Undefined for a new item. Read each time the sheet opens. */
  item: ReviewItem | undefined;
  onSave: (fields: ImportItemFields, changedFields: Partial<ImportItemFields>) => void;
  onClose: () => void;
};

export function ItemSheet(props: ItemSheetProps): ReactElement {
  return <ItemForm key={useOpenCount(props.visible)} {...props} />;
}

function ItemForm({ visible, item, onSave, onClose }: ItemSheetProps): ReactElement {
  const today = useToday();
  const { clockFormat } = useUser();
  const confirm = useConfirm();
  const { title, date, time, type, eventMin } = item ?? NEW_ITEM;
  const source = item?.source ?? null;
  const form = useFormik<ImportItemFields>({
    initialValues: { title, date, time, type, eventMin },
    validationSchema: importItemSchema,
    onSubmit: (fields): void => onSave(fields, pickChangedFields(form.initialValues, fields)),
  });
  const { values } = form;
  const taskTitle = values.title.trim() && getImportedTaskTitle(values, source);

  /** `eventMin` follows the type and the time for as long as it has its default value. */
  function setFields(fields: Partial<ImportItemFields>): void {
    const hasDefault = values.eventMin === getDefaultEventMin(values, source);
    const nextValues = { ...values, ...fields };
    const followsDefault = !nextValues.time || (hasDefault && !('eventMin' in fields));
    if (followsDefault) nextValues.eventMin = getDefaultEventMin(nextValues, source);
    void form.setValues(nextValues);
  }

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  async function requestClose(): Promise<void> {
    if (!form.dirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={item ? TEXT.editTitle : TEXT.newTitle}
      onClose={() => void requestClose()}
      footer={<Button label={item ? EDITOR_TEXT.save : TEXT.add} onPress={submitForm} />}
    >
      {source && (
        <Card color="primaryText">
          <AppText variant="caption" color="primaryText">
            {TEXT.source}
          </AppText>
          <AppText selectable variant="label">
            {source.sourceLine}
          </AppText>
        </Card>
      )}
      <TextField
        wraps
        autoFocus={!item}
        label={TEXT.title}
        placeholder={TEXT.titlePlaceholder}
        returnKeyType="done"
        hint={taskTitle && taskTitle !== values.title ? TEXT.formatTaskTitle(taskTitle) : undefined}
        value={values.title}
        error={form.submitCount > 0 ? form.errors.title : undefined}
        onChange={(value) => setFields({ title: value })}
      />
      <FieldRow minFieldWidth={CLEARABLE_FIELD_WIDTH}>
        <DateField
          clearable
          label={TEXT.date}
          placeholder={IMPORT_TEXT.review.noDate}
          today={today}
          value={values.date}
          error={form.errors.date}
          onChange={(value) => setFields({ date: value, time: value && values.time })}
        />
        {values.date !== null && (
          <TimeField
            clearable
            label={TEXT.time}
            placeholder={TEXT.noTime}
            clockFormat={clockFormat}
            value={values.time}
            onChange={(value) => setFields({ time: value })}
          />
        )}
      </FieldRow>
      <SelectField
        label={TEXT.type}
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={(value) => setFields({ type: value })}
      />
      {values.time !== null && (
        <EventSwitch
          item={values}
          source={source}
          onChange={(value) => setFields({ eventMin: value })}
        />
      )}
      {values.eventMin !== null && (
        <DurationField
          label={IMPORT_TEXT.event.length}
          presets={EVENT_PRESETS_MIN}
          max={INPUT_LIMITS.slotDurationMin.max}
          value={values.eventMin}
          onChange={(value) => setFields({ eventMin: value })}
        />
      )}
    </Sheet>
  );
}
