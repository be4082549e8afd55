import { Button } from '@Components/Button';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import type { ReactElement } from 'react';

type AddTimeButtonProps = { onPress: () => void };

export function AddTimeButton({ onPress }: AddTimeButtonProps): ReactElement {
  return (
    <Button variant="text" size="small" icon="plus" label={TEXT.addTime.open} onPress={onPress} />
  );
}
