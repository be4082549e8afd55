import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SPACING, TAB_BAR } from '@Constants/Theme';
import { CalendarBanners } from '@Features/Calendars/CalendarBanners';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useToday } from '@Hooks/useToday';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { CALENDAR_VIEWS, stepDate } from './calendarViews';
import { AgendaView } from './Components/AgendaView';
import { GridView } from './Components/GridView';
import { MonthView } from './Components/MonthView';
import { NewItemSheet } from './Components/NewItemSheet';
import { OverflowSheet } from './Components/OverflowSheet';
import { PeriodTitle } from './Components/PeriodTitle';
import { useCalendarState } from './hooks/useCalendarState';
import { useStyles } from './styles';

const VIEW_OPTIONS = CALENDAR_VIEWS.map((value) => ({ value, label: TEXT.views[value] }));

export function CalendarScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { view, setView, date, actions, openItemId, newItemSlot, overflow, closeSheets } =
    useCalendarState();
  const today = useToday();
  const bottomInset = useBottomInset(true);
  const [size, setSize] = useState({ width: useWindowDimensions().width, height: 0 });

  function stepPeriod(step: number): void {
    actions.selectDate(stepDate(view, date, step));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0, and its previous size when it is shown again.
    const isChanged = layout.width !== size.width || layout.height !== size.height;
    if (layout.width > 0 && isChanged) setSize({ width: layout.width, height: layout.height });
  }

  function renderView(): ReactElement {
    const viewProps = { date, ...size, actions, onStep: stepPeriod };
    if (view === 'month') return <MonthView {...viewProps} />;
    if (view === 'agenda') return <AgendaView {...viewProps} />;
    return <GridView view={view} {...viewProps} />;
  }

  return (
    <Screen
      isTab
      scroll={false}
      title={
        <PeriodTitle view={view} date={date} onSelect={actions.selectDate} onStep={stepPeriod} />
      }
      left={
        <IconButton
          icon="calendar-multiple"
          label={TEXT.accounts}
          onPress={() => navigation.navigate('CalendarAccounts')}
        />
      }
      right={
        <IconButton icon="plus" label={TEXT.add} onPress={() => actions.createItemOnDate(date)} />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={TEXT.viewSwitcher}
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        <SyncBanner />
        <CalendarBanners />
      </View>
      <View onLayout={handleLayout} style={styles.fill}>
        {renderView()}
      </View>
      {date !== today && (
        <View style={[styles.todayButton, { bottom: bottomInset - TAB_BAR.overhang - SPACING.sm }]}>
          <Button
            size="small"
            label={TEXT.today}
            aria-label={TEXT.goToToday}
            onPress={() => actions.selectDate(today)}
          />
        </View>
      )}
      <NewItemSheet slot={newItemSlot} onClose={closeSheets} />
      <OverflowSheet overflow={overflow} actions={actions} onClose={closeSheets} />
      <EventDetailsSheet eventId={openItemId} onClose={closeSheets} />
    </Screen>
  );
}
