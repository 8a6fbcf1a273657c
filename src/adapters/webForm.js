import { openAuthSessionAsync } from 'expo-web-browser';

export const webForm = {
  /**
   * Shows `url` in the system's in-app browser, and resolves once it redirects to `returnUrl` or
   * is closed. Android can report a redirect as a dismissal, so the result is not passed on.
   */
  async open(url, returnUrl) {
    // An ephemeral session keeps no cookies, and skips iOS's "wants to sign in" prompt.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },
};
