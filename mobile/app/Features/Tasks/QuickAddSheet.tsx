import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { SPACING } from '@Constants/Theme';
import { getDefaultBoard } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuickTaskForm } from './QuickTaskForm';
import { useQuickAdd } from './useQuickAdd';

const EDITORS = [
  { route: 'EventEditor', label: QUICK_ADD_TEXT.newEvent },
  { route: 'TaskEditor', label: QUICK_ADD_TEXT.newTask },
  { route: 'GoalEditor', label: QUICK_ADD_TEXT.newGoal },
] as const;

type QuickAddSheetProps = { visible: boolean; onClose: () => void };

export function QuickAddSheet({ visible, onClose }: QuickAddSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const today = useToday();
  // The form unmounts with the sheet, so the state here restores unsaved text on reopening.
  const quickAdd = useQuickAdd(today);
  const { tasks, text, choices } = quickAdd;

  function addTasks(): boolean {
    const taskIds = quickAdd.saveTasks();
    if (!taskIds) return false;
    const board = getDefaultBoard(records);
    onClose();
    showNotice({
      text: QUICK_ADD_TEXT.added(taskIds.length, board.name),
      tone: 'success',
      actionLabel: QUICK_ADD_TEXT.open,
      onAction: () =>
        taskIds.length > 1
          ? navigation.navigate('Board', { boardId: board.id })
          : navigation.navigate('TaskEditor', { taskId: taskIds[0] }),
    });
    return true;
  }

  function openEditor(route: (typeof EDITORS)[number]['route']): void {
    quickAdd.reset();
    onClose();
    if (route === 'TaskEditor')
      navigation.navigate(route, { initialFields: tasks[0]?.fields ?? choices });
    else navigation.navigate(route, text ? { initialFields: { title: text.trim() } } : undefined);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={QUICK_ADD_TEXT.title}>
      <QuickTaskForm today={today} quickAdd={quickAdd} onSubmit={addTasks} />
      {!quickAdd.isList && (
        <>
          <AppText variant="caption" color="textMuted" style={styles.editorsLabel}>
            {QUICK_ADD_TEXT.editorsLabel}
          </AppText>
          <View style={styles.editors}>
            {EDITORS.map(({ route, label }) => (
              <Button
                key={route}
                variant="text"
                size="small"
                label={label}
                onPress={() => openEditor(route)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  editorsLabel: { marginTop: SPACING.xs, marginBottom: -SPACING.md, textAlign: 'center' },
  editors: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
