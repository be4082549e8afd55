import { Screen } from '@Components/Screen';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import type { LocalDate } from '@daylark/core';
import { SendBar } from '@Features/Sharing/SendBar';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { usePreference } from '@Hooks/usePreference';
import { type ReactElement, useState } from 'react';

import { AddTimeSheet } from './Components/AddTimeSheet';
import { DayList } from './Components/DayList';
import { FilterBar } from './Components/FilterBar';
import { FooterFrame } from './Components/FooterFrame';
import { LinksButton, ViewButtons } from './Components/HeaderButtons';
import { RecipientBar } from './Components/RecipientBar';
import { SelectedSlotList } from './Components/SelectedSlotList';
import { Timeline } from './Components/Timeline';
import { useShareRoute } from './hooks/useShareRoute';
import { useSlotPicker } from './hooks/useSlotPicker';

export function ShareScreen(): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const picker = useSlotPicker();
  const { actions, search, selection, refilledOffer, recipientCity } = picker;
  const { recipientName } = search.query;
  const [showsTimeline, setShowsTimeline] = usePreference('shareShowsTimeline', false);
  // Null while the "Add a time" sheet is closed.
  const [addTimeRequest, setAddTimeRequest] = useState<{ date?: LocalDate } | null>(null);
  const openAddTime = (date?: LocalDate): void => setAddTimeRequest({ date });
  const firstDate = picker.days[0]?.date ?? picker.format.today;
  const SlotView = showsTimeline && picker.days.length > 0 ? Timeline : DayList;
  useShareRoute(actions);

  return (
    <Screen
      isTab
      scroll={false}
      title={isNarrow ? TEXT.shortTitle : TEXT.title}
      left={<ViewButtons showsTimeline={showsTimeline} onChange={setShowsTimeline} />}
      right={<LinksButton />}
      footer={
        <FooterFrame>
          <SendBar
            selectedSlots={selection.selectedSlots}
            query={search.query}
            offerId={refilledOffer?.id}
            recipientCity={recipientCity}
            onSelectionChange={actions.setSelectedSlots}
            onRecipientTimeZoneChange={actions.setRecipientZone}
            onSent={actions.resetDraft}
          />
        </FooterFrame>
      }
    >
      {(refilledOffer ?? recipientName) && (
        <RecipientBar
          label={refilledOffer?.label ?? recipientName ?? null}
          isRefill={refilledOffer !== null}
          onCancel={actions.resetDraft}
        />
      )}
      <FilterBar
        search={search}
        slotCount={picker.slotCount}
        recipientCity={recipientCity}
        actions={actions}
        onAddTime={openAddTime}
      />
      <SlotView picker={picker} onAddTime={openAddTime} />
      <SelectedSlotList picker={picker} />
      <AddTimeSheet
        visible={addTimeRequest !== null}
        initialDate={addTimeRequest?.date ?? firstDate}
        picker={picker}
        onClose={() => setAddTimeRequest(null)}
      />
    </Screen>
  );
}
