import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { sizes } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { showErrorToast } from '../../utils/toast';
import { Banner } from '../Banner';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LINKS = {
  terms: 'https://maps.google.com/help/terms_maps/',
  privacy: 'https://policies.google.com/privacy',
};

/** `completion` is the mutation from `useCompletePermissions`. */
export function MapConsentDialog({ isVisible, completion, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="map"
      title={t('permissions.mapConsent.title')}
      message={t('permissions.mapConsent.message')}
      confirmLabel={t('permissions.mapConsent.agree')}
      cancelLabel={null}
      isLoading={completion.isPending}
      onConfirm={() => completion.mutate()}
      onCancel={onCancel}
    >
      <View>
        {Object.entries(LINKS).map(([name, url]) => (
          <Touchable
            key={name}
            accessibilityRole="link"
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          >
            <Row style={styles.link}>
              <Icon name="open-outline" size={18} color="primary" />
              <Text color="primary" weight="semibold">
                {t(`permissions.mapConsent.${name}`)}
              </Text>
            </Row>
          </Touchable>
        ))}
      </View>
      {completion.isError ? (
        <Banner tone="error" message={getErrorMessage(completion.error)} />
      ) : null}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget },
});
