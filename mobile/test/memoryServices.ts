import type { Session } from '../app/Types/services';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getString: (key: string) => values.get(key),
    set: (key: string, value: string) => void values.set(key, value),
    remove: (key: string) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createMemoryTokenStore(session: Session | null) {
  let unrevokedTokens: string[] = [];
  return {
    loadUnrevokedTokens: async () => unrevokedTokens,
    saveUnrevokedTokens: async (tokens: string[]) => void (unrevokedTokens = tokens),
    loadSession: async () => session,
    saveSession: async (nextSession: Session) => void (session = nextSession),
    clearSession: async () => void (session = null),
  };
}

function createSwitchableConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/** The parts of a phone that outlive a restart of the app. */
export function createMemoryServices(session: Session | null = null) {
  return {
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(session),
    connectivity: createSwitchableConnectivity(),
  };
}
