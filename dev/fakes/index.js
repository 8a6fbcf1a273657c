import { createFakeAppState } from './appState';
import { createFakeAudioRecorder } from './audioRecorder';
import { createFakeBackgroundTask } from './backgroundTask';
import { createFakeCamera } from './camera';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeFileSharing } from './fileSharing';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeOfferSound } from './offerSound';
import { createFakePermissions } from './permissions';
import { createFakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech } from './speech';
import { createFakeWebForm } from './webForm';

/** One fake for each native adapter. In each, the controls follow the adapter's own functions. */
export function createFakes() {
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    audioRecorder: createFakeAudioRecorder(),
    camera: createFakeCamera(),
    crashReporter: createFakeCrashReporter(),
    fileSharing: createFakeFileSharing(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    offerSound: createFakeOfferSound(),
    permissions: createFakePermissions(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    speech: createFakeSpeech(),
    webForm: createFakeWebForm(),
  };
}
