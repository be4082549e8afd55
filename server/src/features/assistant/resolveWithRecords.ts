import { DAY_MS, type Interval, toInstant, type UserTime } from '@daylark/core';
import { and, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { overlapsRange } from '../../db/overlapsRange.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import type { Interpretation } from '../../language/interpretation.ts';
import { listKeywords } from '../../language/text/matchTitle.ts';
import { events } from '../calendars/tables.ts';
import { loadUnavailableTime } from '../edits/loadUnavailableTime.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { tasks } from '../life/tables.ts';
import { blocks } from '../planning/tables.ts';
import { canChangeTask } from './resolvers/answerTaskChange.ts';
import type { Resolution } from './resolvers/resolution.ts';
import { resolveHandover } from './resolvers/resolveHandover.ts';
import { resolveRequest } from './resolvers/resolveRequest.ts';
import {
  getSearchRange,
  limitPeriod,
  TITLE_SEARCH_DAY_COUNT,
  UPCOMING_DAY_COUNT,
} from './resolvers/searchEvents.ts';

const MAX_DISTANT_EVENT_COUNT = 200;
const KEYWORD_PREFIX_LENGTH = 3;

/** Working hours and "tonight" can end on the following day. */
function extendByOneDay({ start, end }: Interval): Interval {
  return { start, end: end + DAY_MS };
}

/** How many of `keywords` have their first letters in `title`. Keywords hold no LIKE wildcard. */
function countPrefixMatches(title: PgColumn, keywords: string[]): SQL {
  const matches = keywords.map(
    (word) =>
      sql`(${title} ilike ${`%${Array.from(word).slice(0, KEYWORD_PREFIX_LENGTH).join('')}%`})::int`,
  );
  return sql`(${sql.join([sql`0`, ...matches], sql` + `)})`;
}

/** A year of events is too many to rank here, so the database preselects the likeliest. */
async function loadDistantEvents(
  loader: RecordLoader,
  keywords: string[],
  range: Interval,
): Promise<void> {
  const { db, user } = loader.tx;
  const matchCount = countPrefixMatches(events.title, keywords);
  const ids = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.userId, user.id), overlapsRange(events, range), sql`${matchCount} > 0`))
    .orderBy(desc(matchCount), events.start)
    .limit(MAX_DISTANT_EVENT_COUNT);
  await loader.loadRecords('event', inArray(events.id, ids));
  await loader.loadRecords('block', inArray(blocks.eventId, ids));
}

async function loadOpenTasks(loader: RecordLoader, condition?: SQL): Promise<void> {
  await loader.loadRecords('task', and(ne(tasks.status, 'done'), condition));
}

async function loadDueTasks(
  loader: RecordLoader,
  { topic, when }: Interpretation,
  userTime: UserTime,
): Promise<void> {
  const dueLimit = toInstant(extendByOneDay(getSearchRange(when, userTime, 1)).end);
  const asksForAll = topic === 'tasks' && !when.date;
  await loadOpenTasks(loader, asksForAll ? undefined : sql`${tasks.due} < ${dueLimit}`);
}

/** Every block of the unfinished tasks that have one which ended without being marked done. */
async function loadMissedTaskBlocks(loader: RecordLoader, now: number): Promise<void> {
  const { db, user } = loader.tx;
  const taskIds = db
    .select({ id: tasks.id })
    .from(blocks)
    .innerJoin(tasks, and(eq(tasks.userId, blocks.userId), eq(tasks.id, blocks.taskId)))
    .where(
      and(
        eq(blocks.userId, user.id),
        ne(tasks.status, 'done'),
        inArray(blocks.status, ['approved', 'missed']),
        sql`${blocks.end} <= ${toInstant(now)}`,
      ),
    );
  await loader.loadRecords('block', inArray(blocks.taskId, taskIds));
}

/** A block takes the colour of its task's or goal's area. */
async function loadBlockSubjects(loader: RecordLoader): Promise<void> {
  const loadedBlocks = [...loader.loadedRecords.block.values()];
  await loader.loadByIds(
    'task',
    loadedBlocks.map(({ taskId }) => taskId),
  );
  await loader.loadByIds(
    'goal',
    loadedBlocks.map(({ goalId }) => goalId),
  );
}

async function loadRequestRecords(
  loader: RecordLoader,
  interpretation: Interpretation,
  userTime: UserTime,
): Promise<void> {
  const { actionType, topic, title, when, target, eventId } = interpretation;
  if (topic === 'help' || topic === 'unsupported' || resolveHandover(interpretation)) return;
  for (const entity of ['area', 'board', 'calendarAccount'] as const)
    await loader.loadRecords(entity);
  const listsTasks = actionType === 'query' && topic !== 'availability';
  if (listsTasks) await loadDueTasks(loader, interpretation, userTime);
  if (listsTasks || canChangeTask(interpretation))
    await loadOpenTasks(loader, sql`${countPrefixMatches(tasks.title, listKeywords(title))} > 0`);
  if (actionType === 'createTask') return;
  if (actionType === 'planWeek') return loadOpenTasks(loader);

  for (const spec of target && (target.date ?? when.date) ? [when, target] : [when]) {
    await loadUnavailableTime(
      loader,
      extendByOneDay(getSearchRange(limitPeriod(spec), userTime, UPCOMING_DAY_COUNT)),
    );
  }
  await loader.loadByIds('event', [eventId]);
  const keywords = actionType === 'createEvent' || eventId ? [] : listKeywords(title);
  if (keywords.length > 0) {
    await loadDistantEvents(
      loader,
      keywords,
      getSearchRange(target ?? when, userTime, TITLE_SEARCH_DAY_COUNT),
    );
  }
  if (listsTasks) await loadMissedTaskBlocks(loader, userTime.now);
  if (actionType === 'query') await loadBlockSubjects(loader);
}

/** Loads the records that `interpretation` concerns, and resolves it as of `now`. */
export async function resolveWithRecords(
  tx: UserTransaction,
  interpretation: Interpretation,
  now: number,
): Promise<Resolution> {
  const { timeZone } = tx.user;
  const loader = new RecordLoader(tx);
  await loadRequestRecords(loader, interpretation, { now, timeZone });
  return loader.runWithRecords((records) => resolveRequest(interpretation, { records, now }));
}
