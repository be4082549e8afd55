import type { ComponentType } from 'react';

import type { DevProps } from '../devEnvironment';
import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { InboxSection } from './InboxSection';
import { PhoneSection } from './PhoneSection';
import { SharingSection } from './SharingSection';

type PanelSection = { title: string; Content: ComponentType<DevProps> };

export const PANEL_SECTIONS: PanelSection[] = [
  { title: 'Accounts', Content: AccountSection },
  { title: 'Inbox', Content: InboxSection },
  { title: 'Clock', Content: ClockSection },
  { title: 'Phone', Content: PhoneSection },
  { title: 'Sharing', Content: SharingSection },
];
