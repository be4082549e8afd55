import type { RecordSet } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useCallback } from 'react';

import { useDeferredUpdate } from './hooks/useDeferredUpdate';
import { useReminderSettings } from './hooks/useReminderSettings';
import { scheduleNotifications } from './scheduleNotifications';

/** Keeps the scheduled notifications in step with the records. */
export function PushScheduler(): null {
  const { push, clock } = useServices();
  const client = useClient();
  const [settings] = useReminderSettings();

  const replaceMessages = useCallback(
    (records: RecordSet | null) =>
      scheduleNotifications(records, { client, push, now: clock.now(), settings }),
    [client, clock, push, settings],
  );
  useDeferredUpdate(replaceMessages);

  return null;
}
