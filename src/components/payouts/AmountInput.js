import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { colors, spacing, typography } from '../../styles/tokens';
import { Button } from '../Button';
import { Row } from '../Row';
import { Text } from '../Text';

const PREFIX = 'A$';
// Also matches what is left of the prefix after a backspace, and a pasted dollar sign.
const PREFIX_CHARACTERS = /[A$]/g;
const MAX_LENGTH = 14;
// Longer text would overflow the screen in the hero size.
const MAX_HERO_LENGTH = 7;

/** A large dollar input. `errorMessage` replaces the `hint` below it. */
export function AmountInput({ text, onChangeText, hint, errorMessage, isEditable, onUseAll }) {
  const { t } = useTranslation();
  const isHeroSize = !useIsNarrowLayout() && text.length <= MAX_HERO_LENGTH;
  useAnnouncement(errorMessage);
  return (
    <View>
      <TextInput
        aria-label={t('payouts.withdraw.amountLabel')}
        accessibilityHint={errorMessage ?? hint}
        value={text && PREFIX + text}
        onChangeText={(value) => onChangeText(value.replace(PREFIX_CHARACTERS, ''))}
        placeholder={`${PREFIX}0`}
        readOnly={!isEditable}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={MAX_LENGTH}
        selectTextOnFocus
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={1.15}
        style={[styles.input, !isHeroSize && styles.smallInput]}
      />
      <Row gap={0} style={styles.footer}>
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'warning' : 'textSecondary'}
          isCentered
          style={styles.hint}
        >
          {errorMessage ?? hint}
        </Text>
        <Button
          variant="text"
          label={t('payouts.withdraw.useAll')}
          isDisabled={!isEditable}
          onPress={onUseAll}
          style={styles.useAllButton}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 72,
    padding: 0,
    color: colors.text,
    fontFamily: typography.hero.fontFamily,
    fontSize: typography.hero.fontSize,
    letterSpacing: typography.hero.letterSpacing,
    textAlign: 'center',
    // The underline shows that the amount can be changed.
    borderBottomWidth: 1,
    borderBottomColor: colors.primary,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  smallInput: { fontSize: typography.display.fontSize },
  footer: { justifyContent: 'center' },
  hint: { flexShrink: 1 },
  useAllButton: { paddingHorizontal: spacing.sm },
});
