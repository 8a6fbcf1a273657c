/** The server's address. Expo inlines the variable when it builds the bundle. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;

export const REQUEST_TIMEOUT_MS = 15_000;
