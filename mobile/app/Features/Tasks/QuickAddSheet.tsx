import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Sheet } from '@Components/Sheet';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { SPACING } from '@Constants/Theme';
import { getDefaultBoard } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type QuickTaskFields, QuickTaskForm } from './QuickTaskForm';

const EDITORS = [
  {
    route: 'EventEditor',
    label: QUICK_ADD_TEXT.newEvent,
    icon: 'calendar-blank',
    color: 'accentBlue',
  },
  {
    route: 'TaskEditor',
    label: QUICK_ADD_TEXT.newTask,
    icon: 'check-circle-outline',
    color: 'accentViolet',
  },
  { route: 'GoalEditor', label: QUICK_ADD_TEXT.newGoal, icon: 'flag-outline', color: 'success' },
] as const;

type QuickAddSheetProps = { visible: boolean; onClose: () => void };

export function QuickAddSheet({ visible, onClose }: QuickAddSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  // The form unmounts with the sheet; this copy restores an unsaved title on reopening.
  const [draftTitle, setDraftTitle] = useState('');

  function clearAndClose(): void {
    setDraftTitle('');
    onClose();
  }

  function addTask(fields: QuickTaskFields): boolean {
    const taskId = createId();
    if (!submitEdit({ type: 'createTask', id: taskId, fields })) return false;
    clearAndClose();
    showNotice({
      text: QUICK_ADD_TEXT.added(getDefaultBoard(records).name),
      tone: 'success',
      actionLabel: QUICK_ADD_TEXT.open,
      onAction: () => navigation.navigate('TaskEditor', { taskId }),
    });
    return true;
  }

  function openEditor(route: (typeof EDITORS)[number]['route']): void {
    clearAndClose();
    navigation.navigate(route, draftTitle ? { initialFields: { title: draftTitle } } : undefined);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={QUICK_ADD_TEXT.title}>
      <QuickTaskForm
        today={today}
        initialTitle={draftTitle}
        onTitleChange={setDraftTitle}
        onSubmit={addTask}
      />
      <AppText variant="label" color="textMuted" style={styles.editorsLabel}>
        {QUICK_ADD_TEXT.editorsLabel}
      </AppText>
      <View style={styles.editors}>
        {EDITORS.map(({ route, label, icon, color }) => (
          <Card key={route} color={color} onPress={() => openEditor(route)} style={styles.editor}>
            <IconTile icon={icon} color={color} size={40} />
            <AppText variant="label" style={styles.editorLabel}>
              {label}
            </AppText>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  editorsLabel: { marginTop: SPACING.sm },
  editors: { flexDirection: 'row', gap: SPACING.sm },
  editor: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  editorLabel: { textAlign: 'center' },
});
