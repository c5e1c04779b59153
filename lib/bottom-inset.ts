import { createContext } from 'react';

/**
 * The height that every Screen leaves free above the tab bar or the bottom safe area, for an
 * overlay such as the guide mini player.
 */
export const BottomInsetContext = createContext(0);
