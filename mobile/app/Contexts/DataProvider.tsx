import { createDataLayer, type DataLayer } from '@Store/dataLayer';
import type { Services } from '@Types/services';
import { createId } from '@Utils/createId';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { CalendarSyncContext, ClientContext, ServicesContext } from './appContexts';
import { NowProvider } from './NowProvider';

export type DataSources = {
  services: Services;
  /** Outlives the screens, for the background task. The default lasts as long as they do. */
  sharedDataLayer?: DataLayer;
};

export function DataProvider({
  services,
  sharedDataLayer,
  children,
}: PropsWithChildren<DataSources>): ReactElement {
  const dataLayer = useMemo(
    () => sharedDataLayer ?? createDataLayer({ ...services, createId }),
    [services, sharedDataLayer],
  );
  const { client, calendarSync } = dataLayer;

  useEffect(() => {
    dataLayer.client.setForeground(true);
    void dataLayer.start();
    const subscription = AppState.addEventListener('change', (state) =>
      dataLayer.client.setForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      dataLayer.client.setForeground(false);
      if (!sharedDataLayer) dataLayer.stop();
    };
  }, [dataLayer, sharedDataLayer]);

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
