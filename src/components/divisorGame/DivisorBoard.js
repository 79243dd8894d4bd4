import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QUESTION_COUNT } from "../../domain/games/divisorGame";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";
import { AnswerShake } from "../games/AnswerShake";
import { NumberPanel } from "../games/NumberPanel";
import { CheckButton } from "../score/CheckButton";
import { ContinueButton } from "../score/ContinueButton";
import { ScrollArea } from "../ScrollArea";
import { CandidateGrid } from "./CandidateGrid";
import { DivisorFeedback } from "./DivisorFeedback";

function Question({ number, answer, mode }) {
  const { t } = useTranslation("divisorGame");

  return (
    <ScrollArea style={styles.flexible} contentStyle={styles.question}>
      <AnswerShake lastAnswer={answer}>
        <NumberPanel
          number={number}
          prompt={answer ? undefined : t("prompt")}
          announcement={t("announcement", { number })}
        />
      </AnswerShake>
      {answer && <DivisorFeedback answer={answer} mode={mode} />}
    </ScrollArea>
  );
}

/** The question and its candidates. `dispatch` receives the events of `reduceDivisorGame`. */
export function DivisorBoard({ game, mode, dispatch }) {
  const { t } = useTranslation("divisorGame");
  const { isLandscape } = useLayout();
  const playSound = usePlaySound();
  const { numbers, answers, questionIndex, status, selection } = game;

  function handleToggle(candidate) {
    dispatch(
      candidate === null ? { type: "noneToggled" } : { type: "candidateToggled", candidate },
    );
    playSound("tap");
  }

  return (
    <View style={[styles.board, isLandscape && styles.landscapeBoard]}>
      <Question number={numbers[questionIndex]} answer={answers[questionIndex]} mode={mode} />
      <View style={[styles.controls, isLandscape ? styles.flexible : styles.portraitControls]}>
        <CandidateGrid game={game} hasNoneChoice={mode === "rules"} onToggle={handleToggle} />
        {status === "selecting" ? (
          <CheckButton
            tone="purple"
            disabled={selection === null}
            onPress={() => dispatch({ type: "validated" })}
          />
        ) : (
          <ContinueButton
            label={t(answers.length === QUESTION_COUNT ? "showScore" : "next")}
            onPress={() => dispatch({ type: "advanced" })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: spacing.md },
  landscapeBoard: { flexDirection: "row", gap: 20 },
  flexible: { flex: 1 },
  question: { gap: spacing.md },
  controls: { gap: spacing.sm },
  portraitControls: { height: "44%", minHeight: 240 },
});
