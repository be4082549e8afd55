import {
  AUDIENCE_HOURS,
  countDaysBetween,
  createCustomRange,
  getWorkDate,
  listLatestOffers,
  type LocalDate,
  normalizeSearchText,
  type SlotRange,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { TabParamList } from '@Types/navigation';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { DraftActions } from './useShareDraft';

function createDayRange(date: LocalDate, today: LocalDate): SlotRange {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset > 1) return createCustomRange(date, 1);
  return { preset: dayOffset === 1 ? 'tomorrow' : 'today' };
}

/**
 * Applies the route's params once. On return from another tab, the tab button resumes the draft,
 * while a link such as Home's "Send open times" starts a message.
 */
export function useShareRoute(actions: DraftActions): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Share'>>();
  const { key: routeKey, params } = useRoute<RouteProp<TabParamList, 'Share'>>();
  const { offerId, date, query } = params ?? {};
  const slotOffer = useRecordTable('slotOffer');
  const offer = slotOffer.get(offerId ?? '');
  const today = getWorkDate(useNow(), useUser());
  // A stack screen above the tab does not count: Undo after sending returns to the same draft.
  const hasLeftTabRef = useRef(!navigation.isFocused());

  const applyParams = useEffectEvent(() => {
    hasLeftTabRef.current = false;
    if (offer) actions.startRefill(offer);
    if (date) {
      actions.startMessage();
      actions.updateQuery({ range: createDayRange(date, today) });
    }
    if (query) {
      const name = normalizeSearchText(query.recipientName ?? '');
      const latestOffer = listLatestOffers({ slotOffer }).find(
        ({ label }) => normalizeSearchText(label ?? '') === name,
      );
      actions.resetDraft();
      // Both offer Undo when they replace slots that the user had picked.
      if (latestOffer) actions.setRecipient(latestOffer);
      else actions.preselectSlots();
      const { windows, ...fields } = query;
      actions.updateQuery(windows?.length ? { ...AUDIENCE_HOURS.work, ...query } : fields);
    }
    navigation.setParams({ offerId: undefined, date: undefined, query: undefined });
  });

  useLayoutEffect(() => {
    if (offer ?? date ?? query) applyParams();
  }, [offer, date, query]);

  useEffect(() => {
    let isTabPress = false;
    const removeListeners = [
      navigation.addListener('state', () => {
        const { routes, index } = navigation.getState();
        if (routes[index]?.key !== routeKey) hasLeftTabRef.current = true;
      }),
      navigation.addListener('tabPress', () => {
        isTabPress = !navigation.isFocused();
      }),
      navigation.addListener('focus', () => {
        if (hasLeftTabRef.current) {
          if (!isTabPress) actions.startMessage();
          actions.refreshPreselection();
        }
        hasLeftTabRef.current = false;
        isTabPress = false;
      }),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation, routeKey, actions]);
}
