import {
  countDaysBetween,
  createCustomRange,
  getWorkDate,
  type LocalDate,
  type SlotRange,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { TabParamList } from '@Types/navigation';
import { useEffect, useLayoutEffect } from 'react';

import type { DraftActions } from './useShareDraft';

function createDayRange(date: LocalDate, today: LocalDate): SlotRange {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset > 1) return createCustomRange(date, 1);
  return { preset: dayOffset === 1 ? 'tomorrow' : 'today' };
}

/** Applies the route's params once, and renews a preselection on return from another tab. */
export function useShareRoute({
  startRefill,
  updateQuery,
  preselectSlots,
  resetDraft,
  refreshPreselection,
}: DraftActions): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Share'>>();
  const { key: routeKey, params } = useRoute<RouteProp<TabParamList, 'Share'>>();
  const { offerId, date, query } = params ?? {};
  const offer = useRecordTable('slotOffer').get(offerId ?? '');
  const today = getWorkDate(useNow(), useUser());

  useLayoutEffect(() => {
    if (!offer && !date) return;
    if (offer) startRefill(offer);
    if (date) updateQuery({ range: createDayRange(date, today) });
    navigation.setParams({ offerId: undefined, date: undefined });
  }, [offer, date, today, navigation, startRefill, updateQuery]);

  useLayoutEffect(() => {
    if (!query) return;
    resetDraft();
    updateQuery(query);
    // Offers Undo when this replaces slots that the user had picked.
    preselectSlots();
    navigation.setParams({ query: undefined });
  }, [query, navigation, resetDraft, updateQuery, preselectSlots]);

  useEffect(() => {
    // A stack screen above the tab does not count: Undo after sending returns to the same selected slots.
    let hasLeftTab = false;
    const removeStateListener = navigation.addListener('state', () => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.key !== routeKey) hasLeftTab = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasLeftTab) refreshPreselection();
      hasLeftTab = false;
    });
    return () => {
      removeStateListener();
      removeFocusListener();
    };
  }, [navigation, routeKey, refreshPreselection]);
}
