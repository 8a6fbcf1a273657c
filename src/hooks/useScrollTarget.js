import { useContext, useEffect, useRef } from 'react';

import { ScrollTargetContext } from '../context/ScrollTargetContext';

/** Returns a ref for a view that the screen scrolls into its viewport while `isActive`. */
export function useScrollTarget(isActive) {
  const viewRef = useRef(null);
  const setScrollTarget = useContext(ScrollTargetContext);
  useEffect(() => {
    return isActive ? setScrollTarget(viewRef.current) : undefined;
  }, [isActive, setScrollTarget]);
  return viewRef;
}
