import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { palettes } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { ContinueButton } from "../score/ContinueButton";

const APPEARANCES = {
  solved: { tone: "green", icon: "checkmark-circle" },
  revealed: { tone: "blue", icon: "bulb" },
};

/** The explained solution of `question`. `status` is "solved" or "revealed". */
export function SolutionPanel({ question: { id, values }, status, isLast, onContinue }) {
  const { t } = useTranslation("collatz");
  const { isWide } = useLayout();
  const { tone, icon } = APPEARANCES[status];
  const { fill, text } = palettes[tone];
  const title = t(`answer.${status}`);
  const solution = t(`questions.${id}.solution`, values);
  useAnnouncement(`${title} ${solution}`);

  return (
    <>
      <Card tone={tone} entryIndex={0} style={[styles.card, isWide && styles.wideCard]}>
        <Icon name={icon} size={isWide ? 96 : 30} color={fill} />
        <AppText variant="title" size={isWide ? 30 : 19} color={text} align="center">
          {title}
        </AppText>
        <AppText size={isWide ? 20 : 16} color={text} align="center">
          {solution}
        </AppText>
      </Card>
      <ContinueButton label={t(isLast ? "answer.finish" : "answer.next")} onPress={onContinue} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", paddingVertical: 10, gap: 2 },
  wideCard: { flexGrow: 1, paddingVertical: 24, gap: 12 },
});
