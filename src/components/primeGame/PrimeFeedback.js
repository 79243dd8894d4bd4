import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { usePrimalityText } from "../../hooks/usePrimalityText";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";

const APPEARANCES = {
  question: { tone: "purple", icon: "help-circle" },
  correct: { tone: "green", icon: "checkmark-circle", points: "+1" },
  incorrect: { tone: "red", icon: "close-circle", points: "−1" },
};

function getAppearance(answer) {
  if (!answer) return APPEARANCES.question;
  return answer.isCorrect ? APPEARANCES.correct : APPEARANCES.incorrect;
}

/** One line that explains `answer`. Without `answer` it asks the question, so the layout is stable. */
export function PrimeFeedback({ answer }) {
  const { t } = useTranslation("primeGame");
  const { isWide } = useLayout();
  const getPrimalityText = usePrimalityText();
  const { tone, icon, points } = getAppearance(answer);
  const textProps = { variant: "number", size: isWide ? 28 : 18, color: palettes[tone].text };

  return (
    <Card tone={tone} accessible style={styles.line}>
      <Icon name={icon} size={isWide ? 34 : 24} color={palettes[tone].text} />
      <AppText {...textProps} style={styles.text}>
        {answer ? getPrimalityText(answer.number) : t("question")}
      </AppText>
      {points && <AppText {...textProps}>{points}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
