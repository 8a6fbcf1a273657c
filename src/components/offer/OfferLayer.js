import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOffer } from '../../hooks/useOffer';
import { layout } from '../../styles/layout';
import { OfferOverlay } from './OfferOverlay';

/** Covers `children` and any open dialog with an offer, and leaves them as they were afterwards. */
export function OfferLayer({ children }) {
  const { offer, isAccepting, accept, decline } = useOffer();
  return (
    <>
      <View aria-hidden={offer !== null} style={layout.fill}>
        {children}
      </View>
      {offer ? (
        <Portal key={offer.id}>
          <OfferOverlay
            offer={offer}
            isAccepting={isAccepting}
            onAccept={accept}
            onDecline={decline}
          />
        </Portal>
      ) : null}
    </>
  );
}
