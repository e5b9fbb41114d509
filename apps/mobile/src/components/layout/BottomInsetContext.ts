import { createContext } from 'react';

/** The safe-area padding that `Screen` keeps under a child that scrolls by itself. */
export const BottomInsetContext = createContext(0);
