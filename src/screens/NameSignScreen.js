import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useOrder } from '../hooks/useOrder';
import { colors, spacing } from '../styles/tokens';

// The width of a wide capital in Inter Extra Bold, relative to the font size.
const GLYPH_WIDTH_RATIO = 0.68;
const LINE_HEIGHT_RATIO = 1.15;
const MAX_NAME_HEIGHT_RATIO = 0.5;
const CHARACTERS_PER_LINE = 14;
const END_MARGIN = 72;

function calculateFontSize(name, sign) {
  const lineCount = Math.ceil(name.length / CHARACTERS_PER_LINE);
  const lineLength = Math.min(name.length, CHARACTERS_PER_LINE);
  return Math.min(
    sign.width / (lineLength * GLYPH_WIDTH_RATIO),
    (sign.height * MAX_NAME_HEIGHT_RATIO) / lineCount,
  );
}

/** The app is locked to portrait, so the sign is rotated to use the display's long side. */
export function NameSignScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const name = useOrder(route.params.orderId).data?.passengerFirstName ?? '';
  const sign = { width: window.height - 2 * END_MARGIN, height: window.width };
  const fontSize = calculateFontSize(name, sign);

  return (
    <View style={styles.screen}>
      <View style={[styles.sign, sign]}>
        <Text variant="label" color="primaryLight" allowFontScaling={false} style={styles.welcome}>
          {t('trip.welcome')}
        </Text>
        <Text
          role="heading"
          weight="extrabold"
          color="white"
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, maxWidth: sign.width }}
        >
          {name}
        </Text>
      </View>
      <IconButton
        variant="raised"
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + spacing.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  sign: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  welcome: { fontSize: 20, lineHeight: 28, letterSpacing: 6 },
  closeButton: { position: 'absolute', right: spacing.md },
});
