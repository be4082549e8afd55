import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import { getUser, listReminders, type RecordSet, toLocalDate } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import type { Client } from '@Store/client';
import type { ScheduledPushMessage } from '@Types/services';
import { useCallback } from 'react';

import { useDeferredUpdate } from './hooks/useDeferredUpdate';
import { useReminderSettings } from './hooks/useReminderSettings';
import { getPlanPath } from './linkPaths';
import { getPlanAnnouncements, type PlanAnnouncement } from './planAnnouncements';
import { toReminderMessage } from './toReminderMessage';

const ANNOUNCEMENTS_PREFERENCE_KEY = 'planAnnouncements';

/** Keeps the device's one schedule of plan notifications and reminders in step with the records. */
export function PushScheduler(): null {
  const { push, clock } = useServices();
  const client = useClient();
  const [settings] = useReminderSettings();

  const replaceMessages = useCallback(
    async (records: RecordSet | null) => {
      if (!records) {
        await push.schedule([]);
        return push.dismissDelivered();
      }
      const now = clock.now();
      const planMessages = createPlanMessages(client, records, now);
      const reminders = listReminders(records, {
        now,
        settings,
        reservedCount: planMessages.length,
      });
      const reminderMessages = reminders.map((reminder) => toReminderMessage(records, reminder));
      await push.schedule([...planMessages, ...reminderMessages]);
    },
    [client, clock, push, settings],
  );
  useDeferredUpdate(replaceMessages);

  return null;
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
