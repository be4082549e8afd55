import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { LIFE_TEXT } from '@Constants/Text/life';
import { RADIUS, SIZES } from '@Constants/Theme';
import { taskSchema } from '@daylark/core';
import { InputBar } from '@Features/Life/InputBar';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createId } from '@Utils/createId';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

type QuickAddBarProps = { boardId: string; onAdded: (taskId: string) => void };

export function QuickAddBar({ boardId, onAdded }: QuickAddBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const submitEdit = useSubmitEdit();
  const inputRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { title: '' },
    validationSchema: taskSchema,
    onSubmit: (values, { resetForm }) => {
      const id = createId();
      if (!submitEdit({ type: 'createTask', id, fields: { ...values, boardId } })) return;
      resetForm();
      onAdded(id);
    },
  });
  const { title } = form.values;
  const hasTitle = title.trim() !== '';
  const error = hasTitle ? form.errors.title : undefined;
  useDiscardGuard(hasTitle);

  function submitForm(): void {
    if (hasTitle) void form.submitForm();
    inputRef.current?.focus();
  }

  function openEditor(): void {
    navigation.navigate('TaskEditor', { initialFields: { boardId, title } });
    form.resetForm();
  }

  return (
    <>
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      <InputBar
        ref={inputRef}
        label={TEXT.quickAddLabel}
        placeholder={TEXT.quickAddPlaceholder}
        returnKeyType="done"
        // react-native-web does not implement `submitBehavior`, which supersedes this prop.
        blurOnSubmit={!hasTitle}
        value={title}
        hasError={error !== undefined}
        onChangeText={(text) => void form.setFieldValue('title', text)}
        onSubmitEditing={hasTitle ? submitForm : undefined}
        right={
          <>
            <IconButton
              icon="tune-variant"
              variant="plain"
              color="textMuted"
              label={TEXT.addWithDetails}
              onPress={openEditor}
            />
            <Touchable aria-label={LIFE_TEXT.addTask} onPress={submitForm} style={styles.submit}>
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
