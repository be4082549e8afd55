import type { IconName } from '@Components/Icon';
import type { AreaIcon } from '@daylark/core';

export const AREA_ICON_NAMES: Record<AreaIcon, IconName> = {
  personal: 'account-outline',
  work: 'briefcase-outline',
  school: 'school-outline',
  health: 'run',
  people: 'account-heart-outline',
  home: 'home-outline',
  money: 'wallet-outline',
  travel: 'airplane',
  creative: 'palette-outline',
  reading: 'book-open-page-variant-outline',
};
