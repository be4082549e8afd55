import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import { getUser, toLocalDate } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useClient } from '@Hooks/useClient';
import { useRecords } from '@Hooks/useRecords';
import { useServices } from '@Hooks/useServices';
import type { Client } from '@Store/client';
import { selectAppPhase } from '@Store/selectors';
import type { ScheduledPushMessage } from '@Types/services';
import { getPlanAnnouncements, type PlanAnnouncement } from '@Utils/planAnnouncements';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const ANNOUNCEMENTS_PREFERENCE_KEY = 'planAnnouncements';

/** Keeps rescheduling out of the frame that paints an edit, and merges a burst of edits. */
const DEBOUNCE_MS = 1_500;

/** Keeps the device's scheduled notifications in step with the records. */
export function PushScheduler(): null {
  const { push, clock } = useServices();
  const client = useClient();
  const phase = useAppSelector(selectAppPhase);
  const records = useRecords();

  useEffect(() => {
    async function replaceMessages(): Promise<void> {
      await push.schedule(phase === 'ready' ? createPlanMessages(client, clock.now()) : []);
    }

    function scheduleMessages(): void {
      // The system refuses without permission. Granting it changes AppState, which reschedules.
      replaceMessages().catch((error) => console.warn('Scheduling notifications failed.', error));
    }

    if (phase === 'signedOut') scheduleMessages();
    if (phase !== 'ready') return;
    const timer = setTimeout(scheduleMessages, DEBOUNCE_MS);
    const subscription = AppState.addEventListener('change', scheduleMessages);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [client, clock, push, phase, records]);

  return null;
}

/** Also stores the announcements, so that a restart does not repeat a delivered one. */
function createPlanMessages(client: Client, now: number): ScheduledPushMessage[] {
  const { replica, preferences } = client.store.getState();
  const { timeZone } = getUser(replica.records);
  const { delivered, upcoming } = getPlanAnnouncements(replica.records, {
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
    path: `plan?date=${date}`,
    deliverAt,
  }));
}
