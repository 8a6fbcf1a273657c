import { io } from 'socket.io-client';

import { appState } from './appState';
import { map } from './map';

export const adapters = {
  appState,
  createSocket: io,
  map,
};
