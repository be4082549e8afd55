import { MINUTE_MS } from '@daylark/core';
import type { Clock } from '@Types/services';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { NowContext } from './appContexts';

export function NowProvider({
  clock,
  children,
}: PropsWithChildren<{ clock: Clock }>): ReactElement {
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateNow(): void {
      const time = clock.now();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(updateNow, MINUTE_MS - (time % MINUTE_MS));
    }
    updateNow();
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock]);

  return <NowContext value={now}>{children}</NowContext>;
}
