import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Introduction } from '../components/Introduction';
import { MapConsentDialog } from '../components/permissions/MapConsentDialog';
import { PermissionCard } from '../components/permissions/PermissionCard';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useDriver } from '../hooks/useDriver';
import { useCompletePermissions, usePermissions } from '../hooks/usePermissions';
import { usePermissionSteps } from '../hooks/usePermissionSteps';
import { resolvePermission } from '../services/permissions';
import { spacing } from '../styles/tokens';
import { showErrorToast } from '../utils/toast';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { data: driver } = useDriver();
  const permissions = usePermissions();
  const { steps, currentName, requestStep, skipStep } = usePermissionSteps();
  const completion = useCompletePermissions();
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const stepNumber = steps.findIndex(({ name }) => name === currentName) + 1;

  function finishSteps() {
    if (driver?.mapConsentShown) completion.mutate(undefined, { onError: showErrorToast });
    else setIsConsentVisible(true);
  }

  const stepFooter = (
    <>
      <Text variant="caption" isCentered style={styles.note}>
        {t(`permissions.${currentName}.detail`)}
      </Text>
      <Button
        label={t(`permissions.${currentName}.allow`)}
        onPress={() => requestStep().catch(showErrorToast)}
      />
      <Button variant="quiet" label={t('permissions.notNow')} onPress={skipStep} />
    </>
  );
  const finalFooter = (
    <>
      {permissions.location === 'granted' ? null : (
        <Banner
          tone="warning"
          message={t('permissions.locationDenied')}
          actionLabel={t(
            permissions.location === 'denied'
              ? 'common.openSettings'
              : 'permissions.location.allow',
          )}
          onAction={() => resolvePermission('location')}
          style={styles.note}
        />
      )}
      <Button label={t('permissions.continue')} onPress={finishSteps} />
    </>
  );

  return (
    <Screen footer={currentName ? stepFooter : finalFooter}>
      <Text variant="label" style={styles.progress}>
        {currentName
          ? t('permissions.step', { number: stepNumber, total: steps.length })
          : t('permissions.lastStep')}
      </Text>
      <Introduction title={t('permissions.title')} message={t('permissions.message')} />
      {steps.map((step) => (
        <PermissionCard key={step.name} {...step} isCurrent={step.name === currentName} />
      ))}
      <MapConsentDialog
        isVisible={isConsentVisible}
        completion={completion}
        onCancel={() => setIsConsentVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.gutter, marginBottom: -spacing.xs },
  note: { marginBottom: spacing.sm },
});
