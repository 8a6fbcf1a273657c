import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOfferAlert } from '../../hooks/useOfferAlert';
import { colors, spacing } from '../../styles/tokens';
import { formatCurrency, formatDuration } from '../../utils/formatters';
import { OrderMap } from '../order/OrderMap';
import { formatStopTitles } from './OfferDetails';
import { OfferSheet } from './OfferSheet';

/** A declined order is never offered again, so Android's back button must not answer an offer. */
function useIgnoredBackButton() {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}

export function OfferOverlay({ offer, isAccepting, onAccept, onDecline }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  useOfferAlert();
  useIgnoredBackButton();
  useAnnouncement(
    t('offer.announcement', {
      ...formatStopTitles(offer.order),
      amount: formatCurrency(offer.order.fare.netCents),
      duration: formatDuration(offer.pickupMinutes),
    }),
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('offer.title')}
      style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
    >
      <OrderMap
        order={offer.order}
        padding={{ top: insets.top, bottom: sheetHeight }}
        style={StyleSheet.absoluteFill}
      />
      <OfferSheet
        offer={offer}
        isAccepting={isAccepting}
        onAccept={onAccept}
        onDecline={onDecline}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.background },
});
