import { io } from 'socket.io-client';

import { appState } from './appState';
import { audioRecorder } from './audioRecorder';
import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { crashReporter } from './crashReporter';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { offerSound } from './offerSound';
import { permissions } from './permissions';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { speech } from './speech';
import { webForm } from './webForm';

export const adapters = {
  appState,
  audioRecorder,
  backgroundTask,
  camera,
  crashReporter,
  createSocket: io,
  fileSharing,
  haptics,
  keepAwake,
  location,
  map,
  network,
  offerSound,
  permissions,
  push,
  secureStorage,
  speech,
  webForm,
};
