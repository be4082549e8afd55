import { Screen } from '@Components/Screen';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import type { LocalDate } from '@daylark/core';
import { SendBar } from '@Features/Sharing/SendBar';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { type ReactElement, useState } from 'react';

import { AddTimeSheet } from './Components/AddTimeSheet';
import { DayList } from './Components/DayList';
import { FilterBar } from './Components/FilterBar';
import { FooterFrame } from './Components/FooterFrame';
import { AnswerButton, HistoryButton, LinksButton } from './Components/HeaderButtons';
import { RefillBar } from './Components/RefillBar';
import { SelectedSlotList } from './Components/SelectedSlotList';
import { useShareRoute } from './hooks/useShareRoute';
import { useSlotPicker } from './hooks/useSlotPicker';

export function ShareScreen(): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const picker = useSlotPicker();
  const { actions, search, selection, refilledOffer, recipientCity } = picker;
  // Null while the "Add a time" sheet is closed.
  const [addTimeRequest, setAddTimeRequest] = useState<{ date?: LocalDate } | null>(null);
  const openAddTime = (date?: LocalDate): void => setAddTimeRequest({ date });
  const firstDate = picker.days[0]?.date ?? picker.format.today;
  useShareRoute(actions);

  return (
    <Screen
      isTab
      scroll={false}
      title={isNarrow ? TEXT.shortTitle : TEXT.title}
      left={
        <>
          <HistoryButton />
          <AnswerButton />
        </>
      }
      right={<LinksButton />}
      footer={
        <FooterFrame>
          <SendBar
            selectedSlots={selection.selectedSlots}
            searchedTimes={picker.days.map(({ range }) => range)}
            query={search.query}
            offerId={refilledOffer?.id}
            style={picker.style}
            recipientCity={recipientCity}
            onStyleChange={actions.clearStyle}
            onSelectionChange={actions.setSelectedSlots}
            onRecipientTimeZoneChange={actions.setRecipientZone}
            onSent={actions.resetDraft}
          />
        </FooterFrame>
      }
    >
      {refilledOffer && <RefillBar label={refilledOffer.label} onCancel={actions.resetDraft} />}
      <FilterBar picker={picker} />
      <DayList picker={picker} onAddTime={openAddTime} />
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
