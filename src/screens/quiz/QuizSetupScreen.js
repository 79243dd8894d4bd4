import { nanoid } from "@reduxjs/toolkit";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { QuizSetupForm } from "../../components/quiz/QuizSetupForm";
import { Screen } from "../../components/Screen";
import { selectSession, sessionCreated } from "../../context/quizSessionsSlice";
import { drawQuestionIds } from "../../domain/quiz/drawQuestionIds";
import { createSeed } from "../../helpers/createSeed";
import { NotFoundScreen } from "../NotFoundScreen";

/** The route parameter `source` is the id of a session whose questions are reused. */
export function QuizSetupScreen() {
  const { source } = useLocalSearchParams();
  const router = useRouter();
  const dispatch = useDispatch();
  const sourceSession = useSelector((state) => selectSession(state, source));
  const [id] = useState(nanoid);

  if (source !== undefined && !sourceSession) return <NotFoundScreen />;

  function handleSubmit({ classLabel, topics, questionCount }) {
    const questionIds =
      sourceSession?.questionIds ?? drawQuestionIds({ topics, questionCount, seed: createSeed() });
    const createdAt = new Date().toISOString();
    dispatch(sessionCreated({ id, classLabel, createdAt, topics, questionIds }));
    // The session list replaces this screen, so that leaving the run leads to its Resume button.
    router.dismissTo("/quiz");
    router.navigate(`/run/${id}`);
  }

  return (
    <Screen>
      <QuizSetupForm key={source} sourceSession={sourceSession} onSubmit={handleSubmit} />
    </Screen>
  );
}
