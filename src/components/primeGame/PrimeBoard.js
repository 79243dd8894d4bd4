import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computePrimeScore } from "../../domain/games/primeGame";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { AnswerShake } from "../games/AnswerShake";
import { PrimeFeedback } from "./PrimeFeedback";
import { PrimeQuestion } from "./PrimeQuestion";
import { ScoreCounters } from "./ScoreCounters";

function AnswerButtons({ disabled, onAnswer }) {
  const { t } = useTranslation("primeGame");
  const { isWide, isShort } = useLayout();
  const buttonProps = { isLarge: true, disabled, style: styles.flexible };

  return (
    <View style={[styles.buttons, isWide && styles.wideButtons, isShort && styles.shortButtons]}>
      <Button {...buttonProps} label={t("prime")} tone="green" onPress={() => onAnswer(true)} />
      <Button
        {...buttonProps}
        label={t("notPrime")}
        tone="purple"
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}

/** `onAnswer` receives `true` for "Prime". `bestScore` is `null` if there is none. */
export function PrimeBoard({ game, isPaused, bestScore, onAnswer }) {
  const { isShort } = useLayout();
  const lastAnswer = game.answers.at(-1);

  return (
    <View style={[styles.column, isShort && styles.row]}>
      <View style={styles.column}>
        <ScoreCounters score={computePrimeScore(game.answers)} bestScore={bestScore} />
        <AnswerShake lastAnswer={lastAnswer}>
          <PrimeQuestion game={game} isPaused={isPaused} />
        </AnswerShake>
        <PrimeFeedback answer={lastAnswer} />
      </View>
      <AnswerButtons disabled={isPaused || game.status !== "asking"} onAnswer={onAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.md },
  row: { flexDirection: "row" },
  flexible: { flex: 1 },
  buttons: { height: "26%", gap: spacing.md },
  wideButtons: { height: "20%", flexDirection: "row" },
  shortButtons: { height: "100%", width: "40%" },
});
