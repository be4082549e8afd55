import { isLocalDate, type LocalDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { TabParamList } from '@Types/navigation';

/** Stored in the route's `date` parameter. Today is stored as no date, so it follows midnight. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Calendar'>>();
  const routeDate = useRoute<RouteProp<TabParamList, 'Calendar'>>().params?.date;
  const today = useToday();
  return [
    routeDate && isLocalDate(routeDate) ? routeDate : today,
    (date) => navigation.setParams({ date: date === today ? undefined : date }),
  ];
}
