import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDriver } from '../../hooks/useDriver';
import { spacing } from '../../styles/tokens';
import { dialNumber } from '../../utils/dialer';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { Text } from '../Text';

/** The frame of every screen that ends a trip. `amount` is already formatted. */
export function TripOutcome({ icon, tone, title, amount, message, hasDispatchButton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchPhone = useDriver().data?.dispatchPhone;
  const heading = amount ? `${title}, ${amount}` : title;
  useAnnouncement(heading);

  const footer = (
    <>
      {hasDispatchButton && dispatchPhone ? (
        <Button
          variant="secondary"
          icon="headset"
          label={t('trip.contactDispatch')}
          onPress={() => dialNumber(dispatchPhone)}
          style={styles.dispatchButton}
        />
      ) : null}
      <Button
        size="large"
        label={t('common.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} size={64} style={styles.icon} />
          <View accessible role="heading" aria-label={heading} style={styles.title}>
            <Text variant="title" isCentered>
              {title}
            </Text>
            {amount ? (
              <Text variant="hero" color="primaryLight" isTabular>
                {amount}
              </Text>
            ) : null}
          </View>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  title: { alignItems: 'center' },
  icon: { marginBottom: spacing.md },
  dispatchButton: { marginBottom: spacing.xs },
});
