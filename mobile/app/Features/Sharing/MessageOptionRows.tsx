import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/SwitchRow';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageDraft } from './hooks/useMessageDraft';
import { LinkOptionRow } from './LinkOptionRow';
import { StyleControl } from './StyleControl';
import { WordingEditor } from './WordingEditor';

type MessageOptionRowsProps = {
  draft: MessageDraft;
  /** Null when no recipient zone is set. */
  recipientCity: string | null;
  /** How many selected slots overlap the recipient's night. */
  nightSlotCount: number;
  onStyleChange?: () => void;
  onEditTimeZone: () => void;
};

const TEXT = SLOT_MESSAGE_TEXT.options;

export function MessageOptionRows({
  draft,
  recipientCity,
  nightSlotCount,
  onStyleChange,
  onEditTimeZone,
}: MessageOptionRowsProps): ReactElement {
  const { settings, updateSettings } = draft;
  const hasNightSlots = nightSlotCount > 0;
  return (
    <View>
      <StyleControl
        value={settings.style}
        onChange={(style) => {
          updateSettings({ style });
          onStyleChange?.();
        }}
      />
      <WordingEditor draft={draft} />
      <ListRow
        icon={hasNightSlots ? 'weather-night' : 'earth'}
        iconColor={hasNightSlots ? 'warning' : undefined}
        subtitle={hasNightSlots ? TEXT.formatNightWarning(nightSlotCount) : undefined}
        title={recipientCity ? TEXT.zone : TEXT.addZone}
        value={recipientCity ?? undefined}
        onPress={onEditTimeZone}
      />
      {recipientCity && settings.style === 'standard' ? (
        <SwitchRow
          icon="account-clock-outline"
          title={TEXT.recipientTime}
          value={settings.showsRecipientTime}
          onChange={(showsRecipientTime) => updateSettings({ showsRecipientTime })}
        />
      ) : null}
      <SwitchRow
        icon="lock-clock"
        title={SLOT_MESSAGE_TEXT.hold.title}
        subtitle={SLOT_MESSAGE_TEXT.hold.subtitle}
        value={settings.holdsSlots}
        onChange={(holdsSlots) => updateSettings({ holdsSlots })}
      />
      <LinkOptionRow draft={draft} />
    </View>
  );
}
