import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
}

export function Header({ title, hasBackButton }) {
  return (
    <Row gap={0} style={styles.header}>
      {hasBackButton ? <BackButton /> : null}
      <Text
        variant={hasBackButton ? 'heading' : 'headline'}
        role="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
});
