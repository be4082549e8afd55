import { SwitchRow } from '@Components/SwitchRow';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { OwnerNameSheet } from '@Features/Booking/OwnerNameSheet';
import { useIsBookingSuspended } from '@Features/Booking/useIsBookingSuspended';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import type { MessageDraft } from './hooks/useMessageDraft';

const TEXT = SLOT_MESSAGE_TEXT.link;

export function LinkOptionRow({ draft }: { draft: MessageDraft }): ReactElement {
  const { tier, name } = useUser();
  const [isAskingName, setIsAskingName] = useState(false);
  const requirePro = useProGate();
  const onlineHint = useIsBookingSuspended() ? TEXT.suspended : TEXT.hint;
  const hint = useIsOnline() ? onlineHint : TEXT.offlineHint;

  function setAddsLink(addsLink: boolean): void {
    const saveSetting = (): void => draft.updateSettings({ addsLink });
    if (addsLink) requirePro('bookingLinks', 0, name ? saveSetting : () => setIsAskingName(true));
    else saveSetting();
  }

  return (
    <>
      <SwitchRow
        icon="link-variant"
        title={TEXT.title}
        subtitle={tier === 'pro' ? hint : TEXT.proHint}
        value={draft.settings.addsLink}
        onChange={setAddsLink}
      />
      <OwnerNameSheet
        visible={isAskingName && !name}
        onClose={() => setIsAskingName(false)}
        onSaved={() => draft.updateSettings({ addsLink: true })}
      />
    </>
  );
}
