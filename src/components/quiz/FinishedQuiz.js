import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { questionShown, selectResultCount } from "../../context/quizSessionsSlice";
import { listShownQuestions } from "../../domain/quiz/questionBank";
import { spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { ScreenHeader } from "../ScreenHeader";
import { AnswerKeyGrid } from "./AnswerKeyGrid";

/** The answer key of a finished `session`, and the way to its results. */
export function FinishedQuiz({ session }) {
  const { t } = useTranslation("quiz");
  const router = useRouter();
  const dispatch = useDispatch();
  const { isWide, isShort } = useLayout();
  const { id: sessionId, questionIds, shownQuestionCount: count, currentQuestionIndex } = session;
  // Imported results cover exactly the questions shown, so they make the quiz final.
  const canReopen = useSelector((state) => selectResultCount(state, sessionId) === 0);
  const total = questionIds.length;
  const isSingleRow = isWide || isShort;
  useAnnouncement(t("answerKey.title"));

  return (
    <>
      <ScreenHeader
        navigation="close"
        title={t("answerKey.title")}
        subtitle={t(count < total ? "answerKey.shownCount" : "questionCount", { count, total })}
      />
      <AnswerKeyGrid questions={listShownQuestions(session)} />
      <View style={[styles.actions, isSingleRow && styles.row]}>
        {canReopen && (
          <Button
            label={t("answerKey.reopen")}
            onPress={() =>
              dispatch(questionShown({ sessionId, questionIndex: currentQuestionIndex }))
            }
          />
        )}
        <Button
          label={t("answerKey.openResults")}
          icon="arrow-forward"
          tone="green"
          style={isSingleRow && styles.trailingButton}
          onPress={() => router.dismissTo(`/quiz/${sessionId}`)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: "row" },
  trailingButton: { marginLeft: "auto" },
});
