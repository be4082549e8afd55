import type { IconName } from '@Components/Icon';

import type { ColorToken } from './Theme';

export type Tone = 'info' | 'warning' | 'error' | 'success';

export const TONES: Record<Tone, { color: ColorToken; icon: IconName }> = {
  info: { color: 'primaryText', icon: 'information-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
  success: { color: 'success', icon: 'check-circle' },
};
