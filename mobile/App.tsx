import { ErrorBoundary } from '@Components/ErrorBoundary';
import { SplashScreenController } from '@Components/SplashScreenController';
import { DataProvider, type DataSources } from '@Contexts/DataProvider';
import { PaywallProvider } from '@Contexts/PaywallProvider';
import { UiProvider } from '@Contexts/UiProvider';
import { CalendarSyncScheduler } from '@Features/Calendars/CalendarSyncScheduler';
import { ImportUploadsProvider } from '@Features/Imports/ImportUploadsProvider';
import { PaywallHost } from '@Features/Pro/PaywallHost';
import { PurchaseSync } from '@Features/Pro/PurchaseSync';
import { PushScheduler } from '@Features/Widgets/PushScheduler';
import { WidgetSync } from '@Features/Widgets/WidgetSync';
import { Routes } from '@Routes/Routes';
import type { ReactElement } from 'react';

export function App({ services, sharedDataLayer }: DataSources): ReactElement {
  // UiProvider is innermost because sheets render their content in its portal.
  return (
    <DataProvider services={services} sharedDataLayer={sharedDataLayer}>
      <PaywallProvider>
        <UiProvider storage={services.storage}>
          <ErrorBoundary>
            <ImportUploadsProvider>
              <Routes />
            </ImportUploadsProvider>
            <PushScheduler />
            <WidgetSync />
            <CalendarSyncScheduler />
            <PurchaseSync />
            <PaywallHost />
          </ErrorBoundary>
          <SplashScreenController />
        </UiProvider>
      </PaywallProvider>
    </DataProvider>
  );
}
