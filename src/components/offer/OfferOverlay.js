import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOfferAlert } from '../../hooks/useOfferAlert';
import { colors, spacing } from '../../styles/tokens';
import { formatCurrency, formatDuration } from '../../utils/formatters';
import { OrderMap } from '../order/OrderMap';
import { formatStopTitles } from './OfferDetails';
import { OfferSheet } from './OfferSheet';

// On a small phone, or with large fonts, the sheet leaves too little room for a legible map.
const MIN_MAP_HEIGHT = 120;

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
  const mapHeight = useWindowDimensions().height - insets.top - sheetHeight;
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
      {sheetHeight > 0 && mapHeight >= MIN_MAP_HEIGHT ? (
        <OrderMap
          order={offer.order}
          padding={{ top: insets.top, bottom: sheetHeight }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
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
