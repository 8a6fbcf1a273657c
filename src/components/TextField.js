import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScrollTarget } from '../hooks/useScrollTarget';
import { colors, fonts, radii, sizes, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** A labelled input bound to the react-hook-form field `name`, with its error below it. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  isPassword,
  formatInput,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useScrollTarget(isFocused);
  const errorMessage = error && (error.message || t('common.fieldErrors.required'));
  useAnnouncement(errorMessage && `${label}. ${errorMessage}`);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <Row gap={0} style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          value={value}
          onChangeText={(text) => onChange(formatInput ? formatInput(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={styles.input}
          {...inputProps}
        />
        {isPassword ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        ) : null}
      </Row>
      {errorMessage ? (
        <Row role="alert" gap={spacing.xs}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" color="error" weight="medium" style={styles.error}>
            {errorMessage}
          </Text>
        </Row>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  box: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  revealButton: { marginRight: spacing.xs },
  error: { flex: 1 },
});
