import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useTapLock } from '../../hooks/useTapLock';
import { enqueueNextStage } from '../../services/trip/stageQueue';
import { colors, radii } from '../../styles/tokens';
import { Button } from '../Button';
import { Row } from '../Row';

const STATUSES = ['en_route', 'arrived', 'on_board'];

function StageProgress({ status }) {
  const { t } = useTranslation();
  const completedCount = STATUSES.indexOf(status);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('trip.progress', { step: completedCount + 1, stepCount: STATUSES.length })}
      gap={6}
    >
      {STATUSES.map((stage, index) => (
        <View key={stage} style={[styles.bar, index < completedCount && styles.completedBar]} />
      ))}
    </Row>
  );
}

export function StageButton({ order }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  // The label changes at once, so the second tap of a double tap would skip a stage.
  const { isLocked, lockTaps } = useTapLock({ isInitiallyLocked: false });

  function handlePress() {
    lockTaps();
    haptics.play('success');
    return enqueueNextStage(order);
  }

  return (
    <>
      <StageProgress status={order.status} />
      <Button
        size="large"
        label={t(`trip.stageButton.${order.status}`)}
        disabled={isLocked}
        onPress={handlePress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.surfaceSelected },
  completedBar: { backgroundColor: colors.primaryLight },
});
