import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { SLOT_MESSAGE_TEXT as TEXT } from '@Constants/Text/slotMessage';
import type { ReactElement } from 'react';

import { actionStyles } from './actionStyles';
import { useHasLargeText } from './hooks/useHasLargeText';

type PreviewButtonProps = { disabled: boolean; onPress: () => void };

export function PreviewButton(props: PreviewButtonProps): ReactElement {
  const buttonProps = { ...props, icon: 'message-text-outline', label: TEXT.preview } as const;
  if (useHasLargeText()) return <IconButton {...buttonProps} />;
  return <Button {...buttonProps} variant="secondary" style={actionStyles.secondary} />;
}
