import type { IconName } from '@Components/Icon';
import type { ThemeColor } from '@Constants/Theme';
import type { ImportItemType } from '@daylark/core';

export const ITEM_APPEARANCE: Record<ImportItemType, { icon: IconName; color: ThemeColor }> = {
  assignment: { icon: 'file-document-edit-outline', color: 'accentBlue' },
  exam: { icon: 'school-outline', color: 'accentPink' },
  quiz: { icon: 'lightbulb-on-outline', color: 'warning' },
  project: { icon: 'rocket-launch-outline', color: 'accentViolet' },
  reading: { icon: 'book-open-page-variant-outline', color: 'success' },
  other: { icon: 'format-list-checks', color: 'primaryText' },
};
