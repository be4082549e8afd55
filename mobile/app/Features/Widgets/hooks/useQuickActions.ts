import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useServices } from '@Hooks/useServices';
import { selectAppPhase } from '@Store/selectors';
import type { QuickAction } from '@Types/services';
import { useEffect } from 'react';

const QUICK_ACTIONS: QuickAction[] = [
  { path: 'share', title: WIDGETS_TEXT.quickActions.share },
  { path: 'task', title: WIDGETS_TEXT.quickActions.task },
  { path: 'plan', title: WIDGETS_TEXT.quickActions.plan },
];

/** Offers the quick actions only while their screens can open. */
export function useQuickActions(): void {
  const { quickActions } = useServices();
  const phase = useAppSelector(selectAppPhase);

  useEffect(() => {
    if (phase !== 'ready' && phase !== 'signedOut') return;
    quickActions
      .setActions(phase === 'ready' ? QUICK_ACTIONS : [])
      .catch((error) => console.warn('Setting the quick actions failed.', error));
  }, [quickActions, phase]);
}
