import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { questionShown, sessionFinished } from "../../context/quizSessionsSlice";
import { getQuestion } from "../../domain/quiz/questionBank";
import { colors } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { ProjectedHeader } from "./ProjectedHeader";
import { ProjectedQuestion } from "./ProjectedQuestion";
import { RunControls } from "./RunControls";
import { TopicChip } from "./TopicChip";

/** The current question of an unfinished `session`, between its progress and its controls. */
export function RunningQuiz({ session }) {
  const dispatch = useDispatch();
  const { isWide, isShort } = useLayout();
  const { id: sessionId, classLabel, status, questionIds, currentQuestionIndex } = session;
  const question = getQuestion(questionIds[currentQuestionIndex]);

  useEffect(() => {
    if (status === "draft") dispatch(questionShown({ sessionId, questionIndex: 0 }));
  }, [dispatch, sessionId, status]);

  return (
    <>
      <ProjectedHeader questionIndex={currentQuestionIndex} questionCount={questionIds.length}>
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
      </ProjectedHeader>
      <ProjectedQuestion question={question} />
      <RunControls
        session={session}
        onShowQuestion={(questionIndex) => dispatch(questionShown({ sessionId, questionIndex }))}
        onFinish={() => dispatch(sessionFinished(sessionId))}
      />
    </>
  );
}

const styles = StyleSheet.create({ classLabel: { maxWidth: "20%" } });
