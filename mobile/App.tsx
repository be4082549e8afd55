import { CalendarSyncAgent } from '@Components/Calendars/CalendarSyncAgent';
import { ErrorBoundary } from '@Components/ErrorBoundary';
import { GlanceAgent } from '@Components/Glance/GlanceAgent';
import { PaywallHost } from '@Components/Pro/PaywallHost';
import { PurchaseAgent } from '@Components/Pro/PurchaseAgent';
import { PushScheduler } from '@Components/PushScheduler';
import { SplashScreenController } from '@Components/SplashScreenController';
import { DataProvider } from '@Contexts/DataProvider';
import { ImportUploadsProvider } from '@Contexts/ImportUploadsProvider';
import { PaywallProvider } from '@Contexts/PaywallProvider';
import { UiProvider } from '@Contexts/UiProvider';
import { Routes } from '@Routes/Routes';
import type { Services } from '@Types/services';
import type { ReactElement } from 'react';

export function App({ services }: { services: Services }): ReactElement {
  // UiProvider is innermost because sheets render their content in its portal.
  return (
    <DataProvider services={services}>
      <PaywallProvider>
        <UiProvider storage={services.storage}>
          <ErrorBoundary>
            <ImportUploadsProvider>
              <Routes />
            </ImportUploadsProvider>
            <PushScheduler />
            <GlanceAgent />
            <CalendarSyncAgent />
            <PurchaseAgent />
            <PaywallHost />
          </ErrorBoundary>
          <SplashScreenController />
        </UiProvider>
      </PaywallProvider>
    </DataProvider>
  );
}
