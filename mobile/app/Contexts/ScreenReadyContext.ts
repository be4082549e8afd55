import { createContext } from 'react';

/** False for the first frame of a new screen, in which `Screen` shows only its header. */
export const ScreenReadyContext = createContext(true);
