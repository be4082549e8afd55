import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { SLOT_MESSAGE_TEXT as TEXT } from '@Constants/Text/slotMessage';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import type { ReactElement } from 'react';

import { actionStyles } from './actionStyles';
import { useHasLargeText } from './hooks/useHasLargeText';

type PreviewButtonProps = { selectedCount: number; onPress: () => void };

/** On a narrow screen, a two-digit count in the Send button leaves no room for the label. */
const MAX_LABELLED_SLOT_COUNT = 9;

export function PreviewButton({ selectedCount, onPress }: PreviewButtonProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const hidesLabel = useHasLargeText() || (isNarrow && selectedCount > MAX_LABELLED_SLOT_COUNT);
  const buttonProps = {
    icon: 'message-text-outline',
    label: TEXT.preview,
    disabled: selectedCount === 0,
    onPress,
  } as const;
  if (hidesLabel) return <IconButton {...buttonProps} />;
  return <Button {...buttonProps} variant="secondary" style={actionStyles.secondary} />;
}
