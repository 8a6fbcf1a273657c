import { createContext } from 'react';

/** A field passes its view to this function on focus, and null on blur. */
export const FocusedFieldContext = createContext(() => {});
