import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

const POINT_ICONS = {
  when: 'car-outline',
  control: 'hand-left-outline',
  storage: 'lock-closed-outline',
};

export function RecordingConsentDialog(dialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="mic"
      title={t('profile.recording.consent.title')}
      message={t('profile.recording.consent.message')}
      confirmLabel={t('profile.recording.consent.confirm')}
      {...dialogProps}
    >
      {Object.entries(POINT_ICONS).map(([name, icon]) => (
        <Row key={name} gap={spacing.md}>
          <Icon name={icon} color="primary" />
          <Text variant="secondary" color="text" style={layout.fill}>
            {t(`profile.recording.consent.points.${name}`)}
          </Text>
        </Row>
      ))}
    </ConfirmDialog>
  );
}
