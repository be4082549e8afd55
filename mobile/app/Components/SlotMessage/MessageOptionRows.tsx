import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/SwitchRow';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { getTimeZoneCity } from '@Utils/timeZones';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageDraft } from './hooks/useMessageDraft';
import { WordingEditor } from './WordingEditor';

type MessageOptionRowsProps = {
  draft: MessageDraft;
  recipientTimeZone: string | null;
  onEditTimeZone: () => void;
};

const TEXT = SLOT_MESSAGE_TEXT.options;

export function MessageOptionRows({
  draft,
  recipientTimeZone,
  onEditTimeZone,
}: MessageOptionRowsProps): ReactElement {
  const { settings, updateSettings } = draft;
  return (
    <View>
      <WordingEditor draft={draft} />
      <ListRow
        icon="earth"
        title={recipientTimeZone ? TEXT.zone : TEXT.addZone}
        value={recipientTimeZone ? getTimeZoneCity(recipientTimeZone) : undefined}
        onPress={onEditTimeZone}
      />
      {recipientTimeZone ? (
        <SwitchRow
          icon="account-clock-outline"
          title={TEXT.recipientTime}
          value={settings.showsRecipientTime}
          onChange={(showsRecipientTime) => updateSettings({ showsRecipientTime })}
        />
      ) : null}
      <SwitchRow
        icon="clock-outline"
        title={TEXT.twelveHourClock}
        value={settings.clockFormat === '12h'}
        onChange={(isOn) => updateSettings({ clockFormat: isOn ? '12h' : '24h' })}
      />
      <SwitchRow
        icon="arrow-collapse-vertical"
        title={TEXT.join}
        value={settings.joinsAdjacent}
        onChange={(joinsAdjacent) => updateSettings({ joinsAdjacent })}
      />
      <SwitchRow
        icon="lock-clock"
        title={SLOT_MESSAGE_TEXT.hold.title}
        subtitle={SLOT_MESSAGE_TEXT.hold.subtitle}
        value={settings.holdsSlots}
        onChange={(holdsSlots) => updateSettings({ holdsSlots })}
      />
    </View>
  );
}
