import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { type SwipePager, useSwipePager } from '@Components/Pager/useSwipePager';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { SPACING } from '@Constants/Theme';
import type { LocalDate } from '@daylark/core';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { listAgendaRows } from '../agendaRows';
import { stepDate } from '../calendarViews';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { CalendarActions, CalendarViewProps } from '../types';
import { AgendaEntry } from './AgendaEntry';
import { AgendaHeading } from './AgendaHeading';

type AgendaPageProps = { firstDate: LocalDate; pager: SwipePager; actions: CalendarActions };

const TEXT = CALENDAR_TEXT.agenda;
const ROW_BATCH_SIZE = 60;

function AgendaPage({ firstDate, pager, actions }: AgendaPageProps): ReactElement {
  const records = useRecords();
  const now = useNow();
  const bottomInset = useBottomInset(true);
  const refreshControl = useRefreshControl();
  const [minRowCount, setMinRowCount] = useState(ROW_BATCH_SIZE);
  const rows = useMemo(
    () => listAgendaRows(records, { firstDate, minRowCount, now }),
    [records, firstDate, minRowCount, now],
  );
  const hasEntries = rows.some((row) => row.entry ?? row.day.hasHiddenItems);

  return (
    <SwipeArea pager={pager}>
      <FlatList
        data={hasEntries ? rows : []}
        renderItem={({ item: { day, entry } }) =>
          entry ? (
            <AgendaEntry day={day} entry={entry} actions={actions} />
          ) : (
            <AgendaHeading day={day} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            pose="sleeping"
            title={TEXT.emptyTitle}
            text={TEXT.emptyText}
            actionLabel={TEXT.emptyAction}
            onAction={() => actions.createItemOnDate(firstDate)}
          />
        }
        ListFooterComponent={
          hasEntries && rows.length < minRowCount ? (
            <AppText variant="caption" color="textMuted" style={styles.footer}>
              {TEXT.end}
            </AppText>
          ) : null
        }
        onEndReached={() => setMinRowCount(rows.length + ROW_BATCH_SIZE)}
        initialNumToRender={11}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      />
    </SwipeArea>
  );
}

/** A list from `date` on, which extends as it scrolls. */
export function AgendaView({ date, width, actions, onStep }: CalendarViewProps): ReactElement {
  const pager = useSwipePager(width, onStep);
  return (
    <PagerTrack
      fillsParent
      pager={pager}
      renderPage={(step) => {
        const firstDate = stepDate('agenda', date, step);
        return <AgendaPage key={firstDate} firstDate={firstDate} pager={pager} actions={actions} />;
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  footer: { padding: SPACING.lg, textAlign: 'center' },
});
