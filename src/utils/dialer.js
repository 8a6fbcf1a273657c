import { Linking } from 'react-native';

import { i18n } from '../locales/i18n';
import { showToast } from './toast';

/** Opens the phone's dialler. `dialString` may end with pauses (",") and tones. */
export async function dialNumber(dialString) {
  try {
    // An unescaped "#" would start the URL's fragment and be dropped.
    await Linking.openURL(`tel:${dialString.replaceAll('#', '%23')}`);
  } catch {
    showToast(i18n.t('trip.dialFailed', { number: dialString }), 'error');
  }
}
