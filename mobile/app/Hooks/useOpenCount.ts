import { useState } from 'react';

/** Counts the changes of `visible` from false to true, for use as the key of one opening. */
export function useOpenCount(visible: boolean): number {
  const [state, setState] = useState({ visible, openCount: 0 });
  if (state.visible !== visible) {
    setState({ visible, openCount: state.openCount + (visible ? 1 : 0) });
  }
  return state.openCount;
}
