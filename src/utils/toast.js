import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errorMessages';

/** `tone` is a key of the `tones` token. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: 'banner', text1: message, props: { tone } });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}
