import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QUESTION_COUNT } from "../../domain/games/divisorGame";
import { spacing } from "../../helpers/theme";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";
import { Button } from "../Button";
import { AnswerShake } from "../games/AnswerShake";
import { NumberPanel } from "../games/NumberPanel";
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

function ValidateButton({ disabled, dispatch }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t("actions.validate")}
      icon="checkmark"
      tone="purple"
      disabled={disabled}
      onPress={() => dispatch({ type: "validated" })}
    />
  );
}

function NextButton({ isLast, dispatch }) {
  const { t } = useTranslation("divisorGame");
  const handlePress = useDoubleTapGuard(() => dispatch({ type: "advanced" }));
  const label = t(isLast ? "showScore" : "next");
  return <Button label={label} icon="arrow-forward" tone="green" onPress={handlePress} />;
}

/** The question and its candidates. `dispatch` receives the events of `reduceDivisorGame`. */
export function DivisorBoard({ game, mode, dispatch }) {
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
          <ValidateButton disabled={selection === null} dispatch={dispatch} />
        ) : (
          <NextButton isLast={answers.length === QUESTION_COUNT} dispatch={dispatch} />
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
