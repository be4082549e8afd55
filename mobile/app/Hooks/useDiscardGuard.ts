import { EDITOR_TEXT } from '@Constants/Text/editors';
import { useConfirm } from '@Hooks/useConfirm';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

export const DISCARD_CONFIRMATION = {
  title: EDITOR_TEXT.discardTitle,
  text: EDITOR_TEXT.discardText,
  confirmLabel: EDITOR_TEXT.discard,
  cancelLabel: EDITOR_TEXT.keepEditing,
  destructive: true,
};

/**
 * Asks before the screen is removed while `isDirty` is true. Returns a function that closes the
 * screen without asking, for use after saving or deleting.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosingRef.current) return navigation.dispatch(data.action);
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
