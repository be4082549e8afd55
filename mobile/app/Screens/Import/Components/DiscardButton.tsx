import { IconButton } from '@Components/IconButton';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import type { ReactElement } from 'react';

export function DiscardButton(props: { disabled?: boolean; onPress: () => void }): ReactElement {
  return (
    <IconButton icon="trash-can-outline" color="error" label={IMPORT_TEXT.discard} {...props} />
  );
}
