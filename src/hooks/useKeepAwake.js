import { useEffect, useId } from 'react';

import { reportError } from '../services/errorReporting';
import { useAdapters } from './useAdapters';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useAdapters();
  const tag = useId();
  useEffect(() => {
    keepAwake.activate(tag).catch(reportError);
    return () => {
      keepAwake.deactivate(tag).catch(reportError);
    };
  }, [keepAwake, tag]);
}
