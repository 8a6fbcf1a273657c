import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { DirectionPill } from '../order/DirectionPill';
import { Row } from '../Row';
import { Text } from '../Text';
import { OfferCountdown } from './OfferCountdown';

export function OfferHeader({ offer }) {
  const { t } = useTranslation();
  const { direction, fare } = offer.order;
  const amountVariant = useIsNarrowLayout() ? 'display' : 'hero';
  const hasExtras = fare.tollsCents > 0 || fare.airportFeeCents > 0;
  return (
    <>
      <Row isSpread>
        <View style={styles.payout}>
          <DirectionPill direction={direction} />
          <Text variant={amountVariant} isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatCurrency(fare.netCents)}
          </Text>
        </View>
        <OfferCountdown offer={offer} />
      </Row>
      <Text variant="secondary">{t(hasExtras ? 'offer.netWithExtras' : 'offer.net')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  payout: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
});
