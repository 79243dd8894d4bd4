import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { PressableSurface } from "../PressableSurface";

/** Appears in the position of the Next button; a double tap on that must not answer. */
function Choice({ label, isWrong, onPress }) {
  const { isWide } = useLayout();
  const handlePress = useDoubleTapGuard(onPress);
  const palette = isWrong ? palettes.red : palettes.neutral;

  return (
    <PressableSurface
      label={label}
      faceColor={palette.tint}
      shadeColor={palette.border}
      style={isWide && styles.growingChoice}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      onPress={handlePress}
    >
      <AppText variant="heading" size={isWide ? 23 : 17} color={palette.text} align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

/** The choices of a question, then `children`. `wrongChoice` is the latest answer, if wrong. */
export function ChoiceAnswer({ questionId, choices, wrongChoice, onSubmit, children }) {
  const { t } = useTranslation("collatz");

  return (
    <>
      {choices.map((choice) => (
        <Choice
          key={choice}
          label={t(`questions.${questionId}.choices.${choice}`)}
          isWrong={choice === wrongChoice}
          onPress={() => onSubmit(choice)}
        />
      ))}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  growingChoice: { flexGrow: 1 },
  face: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wideFace: { minHeight: 64 },
});
