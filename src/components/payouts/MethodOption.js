import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { METHOD_ICONS } from '../../utils/payoutText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A payout method as a radio button. `footer` can hold a button of its own. */
export function MethodOption({ method, subtitle, isSelected, isDisabled, onSelect, footer }) {
  const hasIcon = !useIsNarrowLayout();
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable
        accessibilityRole="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(method.id)}
      >
        <Row gap={spacing.md} style={styles.option}>
          {hasIcon ? <IconTile icon={METHOD_ICONS[method.kind]} /> : null}
          <View style={layout.fill}>
            <Text variant="bodyStrong">{method.label}</Text>
            <Text variant="caption">{subtitle}</Text>
          </View>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        </Row>
      </Touchable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  option: { padding: spacing.lg },
});
