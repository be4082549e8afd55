import { EDITOR_TEXT } from '@Constants/Text/editors';
import { useConfirm } from '@Hooks/useConfirm';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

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
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, ({ data }) => {
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return useCallback(() => setIsClosing(true), []);
}
