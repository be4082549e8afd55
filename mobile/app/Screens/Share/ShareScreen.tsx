import { Button } from '@Components/Button';
import { useSyncCalendarsOnFocus } from '@Components/Calendars/hooks/useSyncCalendarsOnFocus';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SendBar } from '@Components/SlotMessage/SendBar';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import { SIZES, SPACING } from '@Constants/Theme';
import type { LocalDate } from '@daylark/core';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useNoticeOffset } from '@Hooks/useNoticeOffset';
import { usePreference } from '@Hooks/usePreference';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { AddTimeSheet } from './Components/AddTimeSheet';
import { DayList } from './Components/DayList';
import { FilterBar } from './Components/FilterBar';
import { PickList } from './Components/PickList';
import { Timeline } from './Components/Timeline';
import { useShareRoute } from './hooks/useShareRoute';
import { useSlotPicker } from './hooks/useSlotPicker';

export function ShareScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isNarrow = useIsNarrowScreen();
  const picker = useSlotPicker();
  const { actions, search, selection } = picker;
  const [showsTimeline, setShowsTimeline] = usePreference('shareShowsTimeline', false);
  // The date on which the "Add a time" sheet opens; null while it is closed.
  const [addTimeDate, setAddTimeDate] = useState<LocalDate | null>(null);
  const firstDate = picker.days[0]?.date ?? picker.format.today;
  const SlotView = showsTimeline && picker.days.length > 0 ? Timeline : DayList;
  useShareRoute(actions);
  useSyncCalendarsOnFocus();
  // The Send button is where notices otherwise appear.
  useNoticeOffset(SIZES.button + SPACING.sm);

  function openAddTime(date = firstDate): void {
    setAddTimeDate(date);
  }

  return (
    <Screen
      isTab
      scroll={false}
      title={isNarrow ? TEXT.shortTitle : TEXT.title}
      left={
        <>
          <IconButton
            icon="history"
            label={OFFERS_TEXT.history.title}
            onPress={() => navigation.navigate('Offers')}
          />
          <IconButton
            icon={showsTimeline ? 'format-list-bulleted' : 'view-week-outline'}
            label={showsTimeline ? TEXT.showList : TEXT.showTimeline}
            onPress={() => setShowsTimeline(!showsTimeline)}
          />
        </>
      }
      right={
        <Button
          variant="secondary"
          size="small"
          icon="link-variant"
          label={BOOKING_LINKS_TEXT.shortTitle}
          aria-label={BOOKING_LINKS_TEXT.title}
          onPress={() => navigation.navigate('BookingLinks')}
        />
      }
      footer={
        <SendBar
          picks={selection.picks}
          query={search.query}
          offerId={picker.refilledOffer?.id}
          recipientCity={picker.recipientCity}
          onPicksChange={actions.setPicks}
          onRecipientTimeZoneChange={actions.setRecipientZone}
          onSent={actions.resetDraft}
        />
      }
    >
      <FilterBar picker={picker} onAddTime={openAddTime} />
      <SlotView picker={picker} onAddTime={openAddTime} />
      <PickList picker={picker} />
      <AddTimeSheet
        visible={addTimeDate !== null}
        initialDate={addTimeDate ?? firstDate}
        picker={picker}
        onClose={() => setAddTimeDate(null)}
      />
    </Screen>
  );
}
