import { Button } from '@Components/Button';
import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { SLOT_MESSAGE_TEXT as TEXT } from '@Constants/Text/slotMessage';
import { getTimeZoneCity, type Interval, overlapsNight } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { actionStyles } from './actionStyles';
import { CheckStatus } from './CheckStatus';
import { HoldLine } from './HoldLine';
import { useCalendarCheck } from './hooks/useCalendarCheck';
import { useMessageDraft } from './hooks/useMessageDraft';
import { useSendMessage } from './hooks/useSendMessage';
import { useSlotProblems } from './hooks/useSlotProblems';
import { LinkLine } from './LinkLine';
import { MessageOptionRows } from './MessageOptionRows';
import { MessageSheet } from './MessageSheet';
import { PreviewButton } from './PreviewButton';
import { StatusLine } from './StatusLine';
import type { SlotSelection } from './types';

type SendBarProps = SlotSelection & {
  /** The times in which the picker looks for slots. */
  searchedTimes: readonly Interval[];
  /** The city that the user chose the zone by. Defaults to the city in the zone's name. */
  recipientCity?: string | null;
  /** Called when the user chooses a style, which then replaces `style`. */
  onStyleChange?: () => void;
  onSelectionChange: (selectedSlots: Interval[]) => void;
  onRecipientTimeZoneChange: (timeZone: string | null, city?: string) => void;
  /** Called when the user leaves the success screen without undoing the send. */
  onSent: () => void;
};

/** The footer of the Share screen, with the message sheet and the send flow. */
export function SendBar({
  searchedTimes,
  recipientCity,
  onStyleChange,
  onSelectionChange,
  onRecipientTimeZoneChange,
  onSent,
  ...selection
}: SendBarProps): ReactElement {
  const { selectedSlots, query } = selection;
  const { recipientTimeZone } = query;
  const now = useNow();
  const check = useCalendarCheck([...selectedSlots, ...searchedTimes]);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const draft = useMessageDraft(selection);
  const slotProblems = useSlotProblems(selection, onSelectionChange);
  const sender = useSendMessage({
    selection,
    draft,
    check,
    validateSelection: slotProblems.validateSelection,
    pinSelection: () => onSelectionChange([...selectedSlots]),
    onInvalid: () => setIsPreviewOpen(true),
    onDelivered: () => setIsPreviewOpen(false),
    onSent,
  });
  const { keptCount } = slotProblems;
  const problemCount = slotProblems.problems.length;
  const isEmpty = selectedSlots.length === 0;
  if (isEmpty && isPreviewOpen) setIsPreviewOpen(false);

  function openPreview(): void {
    setIsPreviewOpen(true);
    check.startCheck();
  }

  function renderStatus(): ReactElement {
    if (sender.pendingMethod && check.isChecking)
      return <StatusLine icon="sync" text={TEXT.check.running} />;
    if (problemCount + keptCount === 0)
      return <HoldLine selectedSlots={selectedSlots} holdsSlots={draft.settings.holdsSlots} />;
    const text =
      problemCount > 0
        ? TEXT.problems.formatHint(problemCount)
        : TEXT.problems.formatKept(keptCount);
    return <StatusLine icon="alert-outline" color="warning" text={text} />;
  }

  return (
    <>
      <CheckStatus check={check} isFree={false} />
      {renderStatus()}
      {!isEmpty && <LinkLine draft={draft} />}
      <View style={actionStyles.row}>
        <PreviewButton selectedCount={selectedSlots.length} onPress={openPreview} />
        <Button
          icon="send"
          label={TEXT.formatSendLabel(selectedSlots.length)}
          disabled={isEmpty}
          loading={sender.pendingMethod === 'share'}
          onPressIn={check.prepareCheck}
          onPress={() => void sender.sendMessage('share')}
          style={actionStyles.primary}
        />
      </View>
      <MessageSheet
        visible={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
        text={draft.previewText}
        slotProblems={slotProblems}
        sender={sender}
        check={check}
      >
        <MessageOptionRows
          draft={draft}
          recipientCity={recipientTimeZone && (recipientCity ?? getTimeZoneCity(recipientTimeZone))}
          nightSlotCount={
            selectedSlots.filter((selectedSlot) => overlapsNight(selectedSlot, recipientTimeZone))
              .length
          }
          onStyleChange={onStyleChange}
          onEditTimeZone={() => setIsZoneSheetOpen(true)}
        />
      </MessageSheet>
      <TimeZoneSheet
        visible={isZoneSheetOpen}
        onClose={() => setIsZoneSheetOpen(false)}
        title={TEXT.options.zone}
        value={recipientTimeZone}
        now={selectedSlots[0]?.start ?? now}
        onSelect={onRecipientTimeZoneChange}
        onClear={() => onRecipientTimeZoneChange(null)}
      />
    </>
  );
}
