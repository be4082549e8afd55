import type { IconName } from '@Components/Icon';
import type { ColorToken } from '@Constants/Theme';
import type { AssistantActionType } from '@daylark/core';

export const ACTION_STYLES: Record<AssistantActionType, { icon: IconName; color: ColorToken }> = {
  createEvent: { icon: 'calendar-plus', color: 'accentPink' },
  moveEvent: { icon: 'calendar-arrow-right', color: 'accentBlue' },
  deleteEvent: { icon: 'calendar-remove', color: 'error' },
  createTask: { icon: 'check-circle-outline', color: 'accentViolet' },
  planWeek: { icon: 'creation', color: 'success' },
  query: { icon: 'chat-question-outline', color: 'accentBlue' },
};
