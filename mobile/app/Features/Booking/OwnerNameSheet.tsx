import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { Sheet } from '@Components/Sheet';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { INPUT_LIMITS } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

const TEXT = BOOKING_LINKS_TEXT.ownerName;

type OwnerNameSheetProps = { visible: boolean; onClose: () => void; onSaved?: () => void };

/** Asks for the account's name, which is all that tells a guest whose link they opened. */
export function OwnerNameSheet({ visible, onClose, onSaved }: OwnerNameSheetProps): ReactElement {
  const { id } = useUser();
  const submitEdit = useSubmitEdit();
  const [text, setText] = useState('');
  const name = text.trim();

  function saveName(): void {
    if (name && submitEdit({ type: 'updateUser', id, fields: { name } })) onSaved?.();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={TEXT.title}
      footer={<Button label={TEXT.save} disabled={!name} onPress={saveName} />}
    >
      <TextField
        label={TEXT.field}
        hint={TEXT.hint}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={INPUT_LIMITS.personNameLength}
        value={text}
        onChange={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
