import { Checkbox } from '@Components/Checkbox';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import type { AnswerItem } from '@daylark/core';
import { useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { useSetTaskDone } from '@Features/Tasks/useSetTaskDone';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type DoneCheckboxProps = {
  /** A task or a goal session. */
  item: AnswerItem;
  /** Closes the sheet. Without it no Undo notice shows, since that would cover the other items. */
  onDone?: () => void;
};

export function DoneCheckbox({ item, onDone }: DoneCheckboxProps): ReactElement {
  const { id } = item;
  const task = useRecordTable('task').get(id);
  const session = useRecordTable('block').get(id);
  const submitEdit = useSubmitEdit();
  const setTaskDone = useSetTaskDone(id);
  const setBlockStatus = useSetBlockStatus();

  function setDone(isDone: boolean): void {
    if (isDone && onDone) {
      onDone();
      if (session) setBlockStatus(session, 'completed', TASKS_TEXT.markedDone);
      else setTaskDone(true);
    } else if (session) setBlockStatus(session, isDone ? 'completed' : 'approved');
    else submitEdit({ type: 'updateTask', id, fields: { status: isDone ? 'done' : 'todo' } });
  }

  return (
    <View style={styles.container}>
      <Checkbox
        checked={task?.status === 'done' || session?.status === 'completed'}
        color={item.color ?? undefined}
        label={TASKS_TEXT.markDone(item.title)}
        onChange={setDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginHorizontal: -SPACING.sm } });
