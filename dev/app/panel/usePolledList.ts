import type { AxiosInstance } from 'axios';
import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2_000;

type PolledList<Item> = {
  /** Null while the server is unreachable. */
  items: Item[] | null;
  reloadItems: () => Promise<void>;
};

/** Follows the list that the dev server serves at `path`. */
export function usePolledList<Item>(api: AxiosInstance, path: string): PolledList<Item> {
  const [items, setItems] = useState<Item[] | null>([]);

  const reloadItems = useCallback(
    () =>
      api.get<Item[]>(path).then(
        ({ data }) => setItems(data),
        () => setItems(null),
      ),
    [api, path],
  );

  useEffect(() => {
    void reloadItems();
    const timer = setInterval(() => void reloadItems(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reloadItems]);

  return { items, reloadItems };
}
