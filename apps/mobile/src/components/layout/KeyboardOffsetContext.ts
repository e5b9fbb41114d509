import { createContext } from 'react';

/** The distance to keep between a focused input and the keyboard, for a screen's child that scrolls by itself. */
export const KeyboardOffsetContext = createContext(0);
