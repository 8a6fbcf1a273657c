import { useTranslation } from 'react-i18next';

import { spacing } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

function Count({ icon, count, labelKey }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t(labelKey, { count })} gap={spacing.xs}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text color="textSecondary" isTabular>
        {count}
      </Text>
    </Row>
  );
}

export function PassengerCounts({ order }) {
  return (
    <Row gap={spacing.md}>
      <Count icon="people" count={order.passengers} labelKey="order.passengers" />
      <Count icon="briefcase" count={order.bags} labelKey="order.bags" />
    </Row>
  );
}
