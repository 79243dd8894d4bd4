import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { PressableSurface } from "../PressableSurface";

/** The choices of a question, then `children`. `wrongChoice` is the latest answer, if wrong. */
export function ChoiceAnswer({ questionId, choices, wrongChoice, onSubmit, children }) {
  const { t } = useTranslation("collatz");
  const { isWide } = useLayout();

  return (
    <>
      {choices.map((choice) => {
        const label = t(`questions.${questionId}.choices.${choice}`);
        const palette = choice === wrongChoice ? palettes.red : palettes.neutral;
        return (
          <PressableSurface
            key={choice}
            label={label}
            faceColor={palette.tint}
            shadeColor={palette.border}
            style={isWide && styles.growingChoice}
            faceStyle={[styles.face, isWide && styles.wideFace]}
            onPress={() => onSubmit(choice)}
          >
            <AppText variant="heading" size={isWide ? 23 : 17} color={palette.text} align="center">
              {label}
            </AppText>
          </PressableSurface>
        );
      })}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  growingChoice: { flexGrow: 1 },
  face: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wideFace: { minHeight: 64 },
});
