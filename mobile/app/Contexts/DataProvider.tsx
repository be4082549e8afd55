import { createCalendarSync } from '@Store/calendars/calendarSync';
import { createClient } from '@Store/client';
import type { Services } from '@Types/services';
import { createId } from '@Utils/createId';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { CalendarSyncContext, ClientContext, ServicesContext } from './appContexts';
import { NowProvider } from './NowProvider';

type DataProviderProps = PropsWithChildren<{ services: Services }>;

export function DataProvider({ services, children }: DataProviderProps): ReactElement {
  const client = useMemo(() => createClient({ ...services, createId }), [services]);
  const calendarSync = useMemo(
    () => createCalendarSync({ ...services, client, createId }),
    [services, client],
  );

  useEffect(() => {
    void client.start();
    const subscription = AppState.addEventListener('change', (state) =>
      client.setForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      client.stop();
    };
  }, [client]);

  return (
    <ServicesContext value={services}>
      <ClientContext value={client}>
        <Provider store={client.store}>
          <CalendarSyncContext value={calendarSync}>
            <NowProvider clock={services.clock}>{children}</NowProvider>
          </CalendarSyncContext>
        </Provider>
      </ClientContext>
    </ServicesContext>
  );
}
