import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../locales/i18n';
import { paperTheme } from '../styles/themes';
import { ToastHost } from './ToastHost';

/** Provides translations, the Paper theme, the dialog layer and, above that layer, toasts. */
export function UiProvider({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      <ToastHost />
    </I18nextProvider>
  );
}
