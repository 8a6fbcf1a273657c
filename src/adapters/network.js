import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isConnected, type)` with the current state, and on every change of network. */
  subscribe: (listener) =>
    // `isConnected` is null while unknown, which must not stop the app from trying to connect.
    NetInfo.addEventListener(({ isConnected, type }) => listener(isConnected !== false, type)),
};
