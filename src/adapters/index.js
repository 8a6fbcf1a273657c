import { io } from 'socket.io-client';

import { appState } from './appState';

export const adapters = {
  appState,
  createSocket: io,
};
