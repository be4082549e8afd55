import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';
import { UpcomingList } from './UpcomingList';

export function NotificationSection({ environment }: DevProps): ReactElement {
  const messages = useObservable(environment.services.push.scheduledMessages);
  return (
    <UpcomingList
      label="Pending messages"
      rows={messages.map(({ title, body, deliverAt }) => ({
        title,
        subtitle: body,
        time: deliverAt,
      }))}
    />
  );
}
