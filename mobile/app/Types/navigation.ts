import type { CalendarEvent, Goal, LimitName, LocalDate, SlotQuery, Task } from '@daylark/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Calendar: { date?: LocalDate } | undefined;
  /** `offerId` refills that offer with fresh times; `date` searches that day; `query` starts a message. */
  Share: { offerId?: string; date?: LocalDate; query?: Partial<SlotQuery> } | undefined;
  Life: undefined;
};

/** An editor opens the record with the given id, or a new one prefilled from `initialFields`. */
/** `newId` is the id under which an editor creates its record; by default a random one. */
export type NewRecordParams = { newId?: string };

export type RootStackParamList = {
  SignIn: { code?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `isReplan` drafts the missed and upcoming blocks again; `lastDate` reviews several days at once. */
  PlanReview: { date?: LocalDate; lastDate?: LocalDate; isReplan?: boolean } | undefined;
  EventEditor:
    ({ eventId?: string; initialFields?: Partial<CalendarEvent> } & NewRecordParams) | undefined;
  TaskEditor: ({ taskId?: string; initialFields?: Partial<Task> } & NewRecordParams) | undefined;
  GoalEditor: { goalId?: string; initialFields?: Partial<Goal> } | undefined;
  Offers: undefined;
  Offer: { offerId: string };
  /** `offerId` is the offer that the message answers. */
  Answer: { offerId?: string } | undefined;
  OfferSent: { offerId: string; method: 'share' | 'copy' };
  CalendarAccounts: { code?: string; error?: string } | undefined;
  Area: { areaId: string };
  Board: { boardId: string };
  Goal: { goalId: string };
  Search: undefined;
  Tasks: undefined;
  Paywall: { limitName?: LimitName } | undefined;
  BookingLinks: undefined;
  BookingLinkEditor: { linkId?: string } | undefined;
  Import: { importId?: string } | undefined;
  Settings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
