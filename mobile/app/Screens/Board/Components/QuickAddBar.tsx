import { AppText } from '@Components/AppText';
import { ChipRow } from '@Components/ChipRow';
import { HighlightedInput } from '@Components/Fields/HighlightedInput';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { RADIUS, SIZES } from '@Constants/Theme';
import { QuickTaskPreview } from '@Features/Tasks/QuickTaskPreview';
import { ReadingChip } from '@Features/Tasks/ReadingChip';
import { useQuickAdd } from '@Features/Tasks/useQuickAdd';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

type QuickAddBarProps = { boardId: string; onAdded: (taskId: string) => void };

export function QuickAddBar({ boardId, onAdded }: QuickAddBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const inputRef = useRef<TextInput>(null);
  const quickAdd = useQuickAdd(null);
  const { text, tasks, isList, error } = quickAdd;
  const task = isList ? undefined : tasks[0];
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function addTasks(): void {
    if (hasText) quickAdd.saveTasks(boardId)?.reverse().forEach(onAdded);
    inputRef.current?.focus();
  }

  function openEditor(): void {
    navigation.navigate('TaskEditor', { initialFields: { boardId, ...task?.fields } });
    quickAdd.reset();
  }

  return (
    <>
      {isList && <QuickTaskPreview tasks={tasks} />}
      {task && (task.reading.due ?? task.reading.estimateMin) ? (
        <ChipRow>
          <ReadingChip task={task} field="due" />
          <ReadingChip task={task} field="estimateMin" />
        </ChipRow>
      ) : null}
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      <HighlightedInput
        ref={inputRef}
        label={TEXT.quickAddLabel}
        placeholder={TEXT.quickAddPlaceholder}
        value={text}
        onFocus={quickAdd.warmReader}
        highlights={quickAdd.highlights}
        hasError={error !== undefined}
        onChange={quickAdd.setText}
        onSubmit={hasText ? addTasks : () => Keyboard.dismiss()}
        right={
          <>
            <IconButton
              disabled={isList}
              icon="tune-variant"
              variant="plain"
              color="textMuted"
              label={TEXT.addWithDetails}
              onPress={openEditor}
            />
            <Touchable
              aria-label={QUICK_ADD_TEXT.addTasks(tasks.length)}
              onPress={addTasks}
              style={styles.submit}
            >
              <Icon name="plus" color="onPrimary" />
            </Touchable>
          </>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  submit: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.primary,
  },
}));
