import { createContext } from 'react';

/** True below a Card, where a `surface` fill would not stand out. */
export const InsideCardContext = createContext(false);
