import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ConnectionBannerLayout } from '../components/app/ConnectionBannerLayout';
import { OfferLayer } from '../components/offer/OfferLayer';
import { useDriver } from '../hooks/useDriver';
import { usePermissions } from '../hooks/usePermissions';
import { useSession } from '../hooks/useSession';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { restoreSession } from '../services/session/session';
import { navigationTheme } from '../styles/themes';
import { navigationRef } from './navigationRef';
import { onboardingScreens, signedOutScreens, stackScreens } from './screens';
import { TabNavigator } from './TabNavigator';

// With `animation: 'none'`, iOS would lose its back gesture.
const FADE_OPTIONS = { animation: 'fade', gestureDirection: 'horizontal' };

const Stack = createStackNavigator();

function StackNavigator({ screens }) {
  // The stack draws its transitions in JavaScript, so the system setting does not reach them.
  const motionOptions = useReducedMotion() ? FADE_OPTIONS : null;
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card, ...motionOptions }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const { hasPrompted } = usePermissions();
  const { data: driver } = useDriver();
  const needsOnboarding = !hasPrompted || driver?.mapConsentShown === false;
  return (
    <OfferLayer>
      <ConnectionBannerLayout>
        <StackNavigator
          screens={needsOnboarding ? onboardingScreens : { Tabs: TabNavigator, ...stackScreens }}
        />
      </ConnectionBannerLayout>
    </OfferLayer>
  );
}

export function RootNavigator() {
  const { status } = useSession();
  const permissions = usePermissions();

  if (status === 'restoring' || !permissions) return null;
  if (status === 'restore_failed')
    return <RecoveryScreen cause={status} onRetry={restoreSession} />;
  if (status === 'signed_out') return <StackNavigator screens={signedOutScreens} />;
  return <SignedInNavigator />;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
