import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import type { IconName } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { SPACING } from '@Constants/Theme';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { type Deletion, useConfirmDeletion } from './useConfirmDeletion';
import type { EditorForm } from './useEditorForm';

type EditorFrameProps<Values> = {
  form: EditorForm<Values>;
  text: { newTitle: string; editTitle: string; titlePlaceholder: string; delete: string };
  /** Undefined for a new record. A function asks and deletes by itself. */
  deletion: Deletion | (() => Promise<void>) | undefined;
  /** A button beside Save. `onPress` runs only when the form is valid. */
  action?: { label: string; icon: IconName; onPress: () => void };
  children: ReactNode;
};

/** An editor's header, title field and footer, around its other fields. */
export function EditorFrame<Values extends { title: string }>({
  form,
  text,
  deletion,
  action,
  children,
}: EditorFrameProps<Values>): ReactElement {
  const confirmDeletion = useConfirmDeletion();
  const scrollRef = useRef<ScrollView>(null);
  const titleProps = form.getFieldProps('title');

  // Other errors appear as their field changes, so only the title's can be out of view.
  const revealTitleError = useEffectEvent(() => {
    if (titleProps.error) scrollRef.current?.scrollTo({ y: 0, animated: false });
  });
  useEffect(() => revealTitleError(), [form.failureCount]);

  async function runAction(): Promise<void> {
    if (await form.validateValues()) action?.onPress();
  }

  return (
    <Screen
      title={deletion ? text.editTitle : text.newTitle}
      scrollRef={scrollRef}
      right={
        deletion && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={text.delete}
            onPress={() =>
              void (typeof deletion === 'function'
                ? deletion()
                : confirmDeletion(deletion, form.closeScreen))
            }
          />
        )
      }
      footer={
        <View style={styles.footer}>
          {action && (
            <Button
              variant="secondary"
              label={action.label}
              icon={action.icon}
              onPress={() => void runAction()}
              style={styles.action}
            />
          )}
          <Button label={EDITOR_TEXT.save} onPress={() => void form.save()} style={styles.save} />
        </View>
      }
    >
      <TextField
        label={EDITOR_TEXT.title}
        placeholder={text.titlePlaceholder}
        autoFocus={titleProps.value === ''}
        returnKeyType="done"
        wraps
        {...titleProps}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  save: { flexGrow: 1, flexBasis: 124 },
});
