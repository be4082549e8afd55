import { type Confirm, ConfirmContext } from '@Contexts/OverlayContext';
import { useContext } from 'react';

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires an OverlayProvider ancestor.');
  return confirm;
}
