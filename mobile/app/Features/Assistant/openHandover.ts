import type { Handover } from '@daylark/core';
import type { RootNavigation } from '@Types/navigation';

/** Opens the screen that serves the request, with the request's values. */
export function openHandover(navigation: RootNavigation, handover: Handover): void {
  switch (handover.screen) {
    case 'replan':
      return navigation.navigate('PlanReview', { isReplan: true });
    case 'share':
      return navigation.popTo('Tabs', { screen: 'Share', params: { query: handover.query } });
    case 'goal':
      return navigation.navigate('GoalEditor', { initialFields: handover.fields });
  }
}
