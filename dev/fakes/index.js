import { createFakeAppState } from './appState';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeHaptics } from './haptics';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeOfferSound } from './offerSound';
import { createFakePermissions } from './permissions';
import { createFakeSecureStorage } from './secureStorage';

/** One fake for each native adapter. In each, the controls follow the adapter's own functions. */
export function createFakes() {
  return {
    appState: createFakeAppState(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    offerSound: createFakeOfferSound(),
    permissions: createFakePermissions(),
    secureStorage: createFakeSecureStorage(),
  };
}
