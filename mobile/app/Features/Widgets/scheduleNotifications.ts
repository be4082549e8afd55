import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import {
  getUser,
  listReminders,
  type RecordSet,
  type ReminderSettings,
  toLocalDate,
} from '@daylark/core';
import type { Client } from '@Store/client';
import type { Push, ScheduledPushMessage } from '@Types/services';

import { getPlanPath } from './linkPaths';
import { getPlanAnnouncements, type PlanAnnouncement } from './planAnnouncements';
import { toReminderMessage } from './toReminderMessage';

const ANNOUNCEMENTS_PREFERENCE_KEY = 'planAnnouncements';

type ScheduleOptions = { client: Client; push: Push; now: number; settings: ReminderSettings };

/** Replaces the device's one schedule of plan notifications and reminders. Null clears it. */
export async function scheduleNotifications(
  records: RecordSet | null,
  { client, push, now, settings }: ScheduleOptions,
): Promise<void> {
  if (!records) {
    await push.schedule([]);
    return push.dismissDelivered();
  }
  const planMessages = createPlanMessages(client, records, now);
  const reminders = listReminders(records, { now, settings, reservedCount: planMessages.length });
  const reminderMessages = reminders.map((reminder) => toReminderMessage(records, reminder));
  await push.schedule([...planMessages, ...reminderMessages]);
}

/** Also stores the announcements, so that a restart does not repeat a delivered one. */
function createPlanMessages(
  client: Client,
  records: RecordSet,
  now: number,
): ScheduledPushMessage[] {
  const { preferences } = client.store.getState();
  const { timeZone } = getUser(records);
  const { delivered, upcoming } = getPlanAnnouncements(records, {
    now,
    previousAnnouncements: (preferences[ANNOUNCEMENTS_PREFERENCE_KEY] ?? []) as PlanAnnouncement[],
  });
  client.setPreference(ANNOUNCEMENTS_PREFERENCE_KEY, [...delivered, ...upcoming]);
  return upcoming.map(({ date, deliverAt }) => ({
    id: `plan:${date}`,
    title:
      toLocalDate(deliverAt, timeZone) < date
        ? NOTIFICATIONS_TEXT.tomorrowPlanTitle
        : NOTIFICATIONS_TEXT.planTitle,
    body: NOTIFICATIONS_TEXT.planBody,
    path: getPlanPath(date),
    deliverAt,
  }));
}
