import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { MAX_FONT_SCALE, colors, fonts, palettes, radii, spacing } from "../../helpers/theme";
import { Card } from "../Card";
import { FieldError } from "../FieldError";

export function ClassLabelField({ inputRef, text, errorMessage, onChangeText }) {
  const { t } = useTranslation("quiz");
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Card title={t("setup.classLabel")}>
      <TextInput
        ref={inputRef}
        aria-label={t("setup.classLabel")}
        value={text}
        placeholder={t("setup.classLabelExample")}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          errorMessage && styles.invalidInput,
        ]}
      />
      {errorMessage && <FieldError message={errorMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 2.5,
    borderColor: colors.borderStrong,
    fontFamily: fonts.bold,
    fontSize: 19,
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  focusedInput: { borderColor: palettes.blue.fill },
  invalidInput: { borderColor: palettes.red.fill },
});
