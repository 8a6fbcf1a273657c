import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { reportError } from '../services/errorReporting';
import { useAdapters } from './useAdapters';

/** Sounds and vibrates when an offer's sheet mounts. In the background a notification does that. */
export function useOfferAlert() {
  const { appState, haptics, offerSound } = useAdapters();
  useEffect(() => {
    // An open keyboard would cover Accept.
    Keyboard.dismiss();
    if (!appState.isForeground()) return;
    haptics.play('offer');
    offerSound.play().catch(reportError);
  }, [appState, haptics, offerSound]);
}
