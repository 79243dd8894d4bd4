import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { questionShown, sessionFinished } from "../../context/quizSessionsSlice";
import { getQuestion } from "../../domain/quiz/questionBank";
import { colors } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";
import { ScreenHeader } from "../ScreenHeader";
import { ProjectedQuestion } from "./ProjectedQuestion";
import { RunControls } from "./RunControls";
import { TopicChip } from "./TopicChip";

/** The current question of an unfinished `session`, between its progress and its controls. */
export function RunningQuiz({ session }) {
  const { t } = useTranslation("quiz");
  const dispatch = useDispatch();
  const { isWide, isShort } = useLayout();
  const { id: sessionId, classLabel, status, questionIds, currentQuestionIndex } = session;
  const question = getQuestion(questionIds[currentQuestionIndex]);
  const number = currentQuestionIndex + 1;
  const total = questionIds.length;

  useEffect(() => {
    if (status === "draft") dispatch(questionShown({ sessionId, questionIndex: 0 }));
  }, [dispatch, sessionId, status]);

  return (
    <>
      <ScreenHeader navigation="close">
        <AppText
          variant="number"
          weight="black"
          size={isWide ? 36 : 21}
          aria-label={t("run.position", { number, total })}
        >
          {`${number} / ${total}`}
        </AppText>
        <ProgressBar ratio={number / total} style={styles.progress} />
        {(isWide || isShort) && (
          <>
            <AppText
              weight="extraBold"
              color={colors.textSecondary}
              numberOfLines={1}
              testID="user-text"
              style={styles.classLabel}
            >
              {classLabel}
            </AppText>
            <TopicChip topic={question.topic} />
          </>
        )}
      </ScreenHeader>
      <ProjectedQuestion question={question} />
      <RunControls
        session={session}
        onShowQuestion={(questionIndex) => dispatch(questionShown({ sessionId, questionIndex }))}
        onFinish={() => dispatch(sessionFinished(sessionId))}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 }, classLabel: { maxWidth: "20%" } });
