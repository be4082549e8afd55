import { BelowFold } from '@Components/BelowFold';
import { LegalLinks } from '@Components/LegalLinks';
import { Screen } from '@Components/Screen';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import type { ReactElement } from 'react';

import { AccountSection } from './Components/AccountSection';
import { AppearanceSection } from './Components/AppearanceSection';
import { DaySection } from './Components/DaySection';
import { ExportSection } from './Components/ExportSection';
import { NotificationsSection } from './Components/NotificationsSection';
import { PlanSection } from './Components/PlanSection';
import { ProfileCard } from './Components/ProfileCard';
import { RemindersSection } from './Components/RemindersSection';
import { SubscriptionCard } from './Components/SubscriptionCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={SETTINGS_TEXT.title}>
      <SyncBanner />
      <ProfileCard />
      <SubscriptionCard />
      <DaySection />
      <PlanSection />
      <NotificationsSection />
      <BelowFold>
        <RemindersSection />
        <AppearanceSection />
        <ExportSection />
        <AccountSection />
        <LegalLinks />
      </BelowFold>
    </Screen>
  );
}
