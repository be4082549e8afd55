import type { ComponentType } from 'react';

import type { DevProps } from '../devEnvironment';
import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { DeviceCalendarSection } from './DeviceCalendarSection';
import { InboxSection } from './InboxSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { ProviderSection } from './ProviderSection';
import { SharingSection } from './SharingSection';
import { StoreSection } from './StoreSection';
import { WidgetSection } from './WidgetSection';

type PanelSection = { title: string; Content: ComponentType<DevProps> };

export const PANEL_SECTIONS: PanelSection[] = [
  { title: 'Accounts', Content: AccountSection },
  { title: 'Inbox', Content: InboxSection },
  { title: 'Clock', Content: ClockSection },
  { title: 'Phone', Content: PhoneSection },
  { title: 'Sharing', Content: SharingSection },
  { title: 'Google and Outlook', Content: ProviderSection },
  { title: 'Phone calendars', Content: DeviceCalendarSection },
  { title: 'Store', Content: StoreSection },
  { title: 'Widgets and watch', Content: WidgetSection },
  { title: 'Scheduled notifications', Content: NotificationSection },
];
