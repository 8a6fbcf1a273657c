import { createContext } from 'react';

/** Sets the view that the screen keeps visible, and returns a function that releases it. */
export const ScrollTargetContext = createContext(() => {});
