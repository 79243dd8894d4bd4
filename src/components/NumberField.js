import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, TextInput, View } from "react-native";

import { fitFontSize } from "../helpers/fitFontSize";
import { colors, fonts, palettes, radii, spacing } from "../helpers/theme";
import { useElementSize } from "../hooks/useElementSize";
import { useLayout } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

const MAX_FONT_SIZE = 32;
const MIN_FONT_SIZE = 15;

/**
 * The app's number input; spread a field of `useNumberEntry` on it. In a wide window it opens no
 * system keyboard, so the screen must show a Keypad. `label` is the accessible name, and is shown
 * unless `shortLabel` replaces it. `errorMessage` replaces the range message, and
 * `hasErrorMessage={false}` omits it, for fields that share one message.
 */
export function NumberField({
  label,
  shortLabel = label,
  text,
  min,
  max,
  isInvalid,
  isActive,
  isEditable = true,
  errorMessage,
  hasErrorMessage = true,
  onChangeText,
  onFocus,
  onSubmit,
  style,
}) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const inputRef = useRef(null);
  const [{ width }, handleLayout] = useElementSize({ width: 200 });
  const fontSize = Math.max(MIN_FONT_SIZE, fitFontSize(text, width, MAX_FONT_SIZE));

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[
          styles.box,
          isActive && isEditable && styles.activeBox,
          isInvalid && styles.invalidBox,
        ]}
      >
        <AppText aria-hidden color={colors.textSecondary} style={styles.label}>
          {shortLabel}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={text}
          editable={isEditable}
          keyboardType="number-pad"
          showSoftInputOnFocus={!isWide}
          returnKeyType={isWide ? undefined : "done"}
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          disableFullscreenUI
          onChangeText={onChangeText}
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
          onLayout={handleLayout}
          style={[styles.input, { fontSize }]}
        />
      </Pressable>
      {isInvalid && hasErrorMessage && (
        <FieldError message={errorMessage ?? t("numberField.rangeError", { min, max })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 2.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: palettes.blue.fill },
  invalidBox: { borderColor: palettes.red.fill },
  label: { flexShrink: 1 },
  input: {
    flex: 1,
    minWidth: 44,
    height: 56,
    padding: 0,
    textAlign: "right",
    fontFamily: fonts.black,
    fontVariant: ["tabular-nums"],
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
