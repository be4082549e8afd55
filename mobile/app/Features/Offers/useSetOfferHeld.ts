import { getHoldExpiry, toInstant } from '@daylark/core';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';

/** Starts a new hold on the offer's times, or releases them. */
export function useSetOfferHeld(offerId: string): (isHeld: boolean) => void {
  const { clock } = useServices();
  const user = useUser();
  const submitEdit = useSubmitEdit();

  return (isHeld) => {
    const holdUntil = isHeld ? toInstant(getHoldExpiry(clock.now(), user)) : null;
    submitEdit({ type: 'updateSlotOffer', id: offerId, fields: { holdUntil } });
  };
}
