import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import { ProjectedCorrection } from "../../components/report/ProjectedCorrection";
import { selectSessionResults } from "../../context/pupilResultsSlice";
import { selectSession } from "../../context/quizSessionsSlice";
import { listShownQuestions } from "../../domain/quiz/questionBank";
import { buildClassReport } from "../../domain/report/buildClassReport";
import { NotFoundScreen } from "../NotFoundScreen";

/** The optional `question` parameter is the number, from 1, of the first question to show. */
export function CorrectionScreen() {
  const { sessionId, question = "1" } = useLocalSearchParams();
  const session = useSelector((state) => selectSession(state, sessionId));
  const results = useSelector((state) => selectSessionResults(state, sessionId));
  if (session?.status !== "finished") return <NotFoundScreen />;

  const { analyses } = buildClassReport(listShownQuestions(session), results);
  const initialIndex = Number(question) - 1;
  if (!analyses[initialIndex]) return <NotFoundScreen />;

  return <ProjectedCorrection analyses={analyses} initialIndex={initialIndex} />;
}
