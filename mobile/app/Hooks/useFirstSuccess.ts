import { usePreference } from './usePreference';

/**
 * Returns a function that records a success of `action` and says whether it is the user's first.
 * The first shows a success screen, and later ones a notice with Undo.
 */
export function useFirstSuccess(action: 'Send' | 'Booking' | 'Import'): () => boolean {
  const [hasSeenSuccess, setHasSeenSuccess] = usePreference(`hasSeen${action}Success`, false);
  return () => {
    if (!hasSeenSuccess) setHasSeenSuccess(true);
    return !hasSeenSuccess;
  };
}
