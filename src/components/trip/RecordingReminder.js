import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecordingChoice } from '../../hooks/useRecording';
import { resolvePermission } from '../../services/permissions';
import { layout } from '../../styles/layout';
import { radii, spacing, tones } from '../../styles/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** Shown before the passenger boards, because several states require their consent. */
export function RecordingReminder({ orderId }) {
  const { t } = useTranslation();
  const { isEnabled, isAvailable, isSkipped, toggleSkipped } = useRecordingChoice(orderId);
  if (!isEnabled) return null;
  if (!isAvailable) {
    return (
      <Banner
        tone="neutral"
        icon="mic-off"
        message={t('trip.recording.noMicrophone')}
        actionLabel={t('common.openSettings')}
        onAction={() => resolvePermission('microphone')}
      />
    );
  }

  const { color, fill } = tones[isSkipped ? 'neutral' : 'info'];
  const action = isSkipped ? 'undo' : 'skip';
  return (
    <Row style={[styles.reminder, { backgroundColor: fill }]}>
      <Icon name={isSkipped ? 'mic-off' : 'mic'} style={{ color }} />
      <Text variant="secondary" weight="medium" style={[layout.fill, styles.message, { color }]}>
        {t(isSkipped ? 'trip.recording.skipped' : 'trip.recording.reminder')}
      </Text>
      <Button
        variant="text"
        label={t(`trip.recording.${action}`)}
        accessibilityLabel={t(`trip.recording.${action}Label`)}
        onPress={toggleSkipped}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingLeft: spacing.md, borderRadius: radii.tile },
  button: { maxWidth: '36%', paddingHorizontal: spacing.md },
  message: { paddingVertical: spacing.xs },
});
