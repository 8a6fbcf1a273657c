import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDate } from '../../utils/formatters';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

const KIND_ICONS = { licence: 'id-card', registration: 'car', insurance: 'shield-checkmark' };
const STATUS_PILLS = {
  missing: { tone: 'neutral' },
  pending: { tone: 'info', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'error', icon: 'close' },
};

export function DocumentCard({
  document: { kind, status, uploadedAt, rejectionReason },
  onUpload,
}) {
  const { t } = useTranslation();
  const title = t(`documents.kinds.${kind}.title`);
  const isMissing = status === 'missing';
  const actionLabel = t(isMissing ? 'documents.add' : 'documents.replace');

  return (
    <Card style={styles.card}>
      <Row accessible gap={spacing.md}>
        <IconTile icon={KIND_ICONS[kind]} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">
            {isMissing
              ? t(`documents.kinds.${kind}.guide`)
              : t('documents.uploadedOn', { date: formatDate(uploadedAt) })}
          </Text>
        </View>
      </Row>
      {rejectionReason ? <Banner tone="error" message={rejectionReason} /> : null}
      <Divider />
      <Row isSpread style={styles.footer}>
        <Pill {...STATUS_PILLS[status]} label={t(`documents.statuses.${status}`)} />
        <Button
          variant={isMissing || status === 'rejected' ? 'outline' : 'secondary'}
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          onPress={onUpload}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { flexWrap: 'wrap' },
});
