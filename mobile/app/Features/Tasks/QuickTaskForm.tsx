import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { HighlightedInput } from '@Components/Fields/HighlightedInput';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { REPEAT_TEXT } from '@Constants/Text/repeats';
import { SPACING } from '@Constants/Theme';
import { addDays, type LocalDate } from '@daylark/core';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateChips } from './EstimateChips';
import { QuickTaskPreview } from './QuickTaskPreview';
import { ReadingChip } from './ReadingChip';
import type { QuickAdd } from './useQuickAdd';

type QuickTaskFormProps = {
  today: LocalDate;
  quickAdd: QuickAdd;
  /** Returns whether the tasks were saved. */
  onSubmit: () => boolean;
};

function OptionGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="label" color="textMuted" style={styles.groupLabel}>
        {label}
      </AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

export function QuickTaskForm({ today, quickAdd, onSubmit }: QuickTaskFormProps): ReactElement {
  // A second tap on the closing sheet must add nothing.
  const isSaved = useRef(false);
  const { tasks, isList, choices, error, updateChoices } = quickAdd;
  const task = isList ? undefined : tasks[0];
  const dueOptions = [
    { label: QUICK_ADD_TEXT.today, value: today },
    { label: QUICK_ADD_TEXT.tomorrow, value: addDays(today, 1) },
    { label: QUICK_ADD_TEXT.noDate, value: null },
  ];

  function submitForm(): void {
    if (!isSaved.current) isSaved.current = onSubmit();
  }

  return (
    <View style={styles.form}>
      <FieldFrame label={QUICK_ADD_TEXT.titleLabel} error={error}>
        <HighlightedInput
          onFocus={quickAdd.warmReader}
          autoFocus
          label={QUICK_ADD_TEXT.titleLabel}
          placeholder={QUICK_ADD_TEXT.titlePlaceholder}
          value={quickAdd.text}
          highlights={quickAdd.highlights}
          hasError={error !== undefined}
          onChange={quickAdd.setText}
          onSubmit={submitForm}
        />
      </FieldFrame>
      {isList && <QuickTaskPreview tasks={tasks} />}
      <View style={styles.groups}>
        {isList && (
          <AppText variant="caption" color="textMuted">
            {QUICK_ADD_TEXT.listChoices}
          </AppText>
        )}
        <OptionGroup label={QUICK_ADD_TEXT.due}>
          <ChipRow>
            {task?.reading.due ? (
              <ReadingChip task={task} field="due" />
            ) : (
              dueOptions.map(({ label, value }) => (
                <Chip
                  key={label}
                  label={label}
                  selected={value === choices.due}
                  onPress={() => updateChoices({ due: value })}
                />
              ))
            )}
          </ChipRow>
        </OptionGroup>
        {task?.reading.recurrence ? (
          <OptionGroup label={REPEAT_TEXT.label}>
            <ReadingChip task={task} field="recurrence" />
          </OptionGroup>
        ) : null}
        <OptionGroup label={QUICK_ADD_TEXT.estimate}>
          {task?.reading.estimateMin ? (
            <ReadingChip task={task} field="estimateMin" />
          ) : (
            <EstimateChips
              value={choices.estimateMin}
              onSelect={(value) =>
                updateChoices({ estimateMin: value === choices.estimateMin ? null : value })
              }
            />
          )}
        </OptionGroup>
      </View>
      <Button icon="plus" label={QUICK_ADD_TEXT.addTasks(tasks.length)} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  groups: { gap: SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  groupLabel: { minWidth: 60 },
  options: { maxWidth: '100%' },
});
