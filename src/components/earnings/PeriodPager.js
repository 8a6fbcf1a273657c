import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

/** Shows `children` beside the buttons that select the periods before and after `period`. */
export function PeriodPager({ period, onSelect, children }) {
  const { t } = useTranslation();
  const renderButton = (direction, icon, date) => (
    <IconButton
      icon={icon}
      label={t(`earnings.${direction}.${period.kind}`)}
      isDisabled={!date}
      onPress={() => onSelect({ period: period.kind, date })}
    />
  );
  return (
    <Row gap={0} style={styles.pager}>
      <View accessible style={layout.fill}>
        {children}
      </View>
      {renderButton('previous', 'chevron-back', period.previousDate)}
      {renderButton('next', 'chevron-forward', period.nextDate)}
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginRight: -spacing.md },
});
