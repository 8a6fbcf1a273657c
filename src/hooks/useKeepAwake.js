import { useEffect } from 'react';

import { reportError } from '../services/errorReporting';
import { useAdapters } from './useAdapters';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    keepAwake.activate().catch(reportError);
    return () => {
      keepAwake.deactivate().catch(reportError);
    };
  }, [keepAwake]);
}
