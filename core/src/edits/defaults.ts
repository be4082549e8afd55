import type { RecordSet } from '../records/index.ts';
import {
  AREA_COLORS,
  type Board,
  type Calendar,
  DomainError,
  type SlotOffer,
} from '../schemas/index.ts';

export const DEFAULT_BOARD_NAME = 'Inbox';

export const GOAL_DEFAULTS = { weeklyTargetMin: 120, sessionMin: 60 } as const;

type OrderedRecord = { id: string; order: number };

/** Ties fall back to `id`, so the app and the server agree whatever order their tables have. */
export function compareByOrder(left: OrderedRecord, right: OrderedRecord): number {
  return left.order - right.order || Number(left.id > right.id) - Number(left.id < right.id);
}

export function getNextOrder(siblings: readonly OrderedRecord[]): number {
  return siblings.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}

export function getBuiltInCalendar(records: Pick<RecordSet, 'calendar'>): Calendar {
  const calendar = [...records.calendar.values()].find(({ accountId }) => accountId === null);
  if (!calendar) {
    throw new DomainError('not_found', 'calendarId: there is no built-in calendar.', 'calendarId');
  }
  return calendar;
}

/** The chosen write calendar, or the built-in one when the chosen one is no longer writable. */
export function getDefaultCalendar(records: Pick<RecordSet, 'calendar'>): Calendar {
  const calendars = [...records.calendar.values()].filter(({ writable }) => writable);
  return calendars.find(({ isDefaultWrite }) => isDefaultWrite) ?? getBuiltInCalendar(records);
}

/** The first board named Inbox, else the first board, in the order of areas and then of boards. */
export function getDefaultBoard(records: Pick<RecordSet, 'area' | 'board'>): Board {
  const getArea = (board: Board): OrderedRecord => records.area.get(board.areaId) ?? board;
  const boards = [...records.board.values()].sort(
    (left, right) => compareByOrder(getArea(left), getArea(right)) || compareByOrder(left, right),
  );
  const board = boards.find(({ name }) => name === DEFAULT_BOARD_NAME) ?? boards[0];
  if (!board) throw new DomainError('not_found', 'boardId: there is no default board.', 'boardId');
  return board;
}

/** The first of the least used colours. */
export function getNextAreaColor(records: Pick<RecordSet, 'area'>): string {
  const areas = [...records.area.values()];
  const countUses = (color: string): number => areas.filter((area) => area.color === color).length;
  return AREA_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

/** The title of the event for an offer that is accepted without one. */
export function getDefaultOfferTitle({ label }: Pick<SlotOffer, 'label'>): string {
  return label ? `Meeting with ${label}` : 'Meeting';
}
