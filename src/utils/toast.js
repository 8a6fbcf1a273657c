import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errorMessages';

const SUCCESS_DURATION_MS = 3000;
const DEFAULT_DURATION_MS = 5000;

/** `tone` is a key of the `tones` token. */
export function showToast(message, tone = 'success') {
  const visibilityTime = tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
  Toast.show({ type: 'banner', text1: message, props: { tone }, visibilityTime });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}
