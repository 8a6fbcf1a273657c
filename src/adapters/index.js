import { io } from 'socket.io-client';

import { appState } from './appState';
import { crashReporter } from './crashReporter';
import { haptics } from './haptics';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { offerSound } from './offerSound';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';

export const adapters = {
  appState,
  crashReporter,
  createSocket: io,
  haptics,
  location,
  map,
  network,
  offerSound,
  permissions,
  secureStorage,
};
