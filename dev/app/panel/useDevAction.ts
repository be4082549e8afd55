import { useState } from 'react';

type DevAction = {
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
  errorText: string | null;
};

/** Tracks the progress and failure of a panel control's request to the dev server. */
export function useDevAction(): DevAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function runAction(action: () => Promise<unknown>): void {
    setIsRunning(true);
    setErrorText(null);
    action()
      .catch((error: Error) => setErrorText(`${error.message}. Check the output of npm run dev.`))
      .finally(() => setIsRunning(false));
  }

  return { runAction, isRunning, errorText };
}
