import { useState } from 'react';

import { useOpenCount } from './useOpenCount';

/** State that a sheet edits before confirming. It equals `value` each time the sheet opens. */
export function useSheetDraft<Value>(
  visible: boolean,
  value: Value,
): [Value, (draft: Value) => void] {
  const openCount = useOpenCount(visible);
  const [state, setState] = useState<{ openCount: number; draft: Value } | null>(null);
  return [
    state?.openCount === openCount ? state.draft : value,
    (draft) => setState({ openCount, draft }),
  ];
}
