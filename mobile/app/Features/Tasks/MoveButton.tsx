import { IconButton } from '@Components/IconButton';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import type { ReactElement } from 'react';

type MoveButtonProps = { title: string; onPress: () => void };

export function MoveButton({ title, onPress }: MoveButtonProps): ReactElement {
  return (
    <IconButton
      icon="dots-horizontal"
      variant="plain"
      color="textMuted"
      label={TASKS_TEXT.move(title)}
      onPress={onPress}
    />
  );
}
