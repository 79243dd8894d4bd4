import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { LeaveDialog } from "../../components/LeaveDialog";
import { FinishedQuiz } from "../../components/quiz/FinishedQuiz";
import { RunningQuiz } from "../../components/quiz/RunningQuiz";
import { Screen } from "../../components/Screen";
import { selectSession } from "../../context/quizSessionsSlice";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useWakeLock } from "../../hooks/useWakeLock";
import { NotFoundScreen } from "../NotFoundScreen";

export function QuizRunScreen() {
  const { t } = useTranslation("quiz");
  const { sessionId } = useLocalSearchParams();
  const session = useSelector((state) => selectSession(state, sessionId));
  const guard = useLeaveGuard(session?.status === "running");
  useWakeLock();

  if (!session) return <NotFoundScreen />;

  return (
    <Screen isFullScreen>
      {session.status === "finished" ? (
        <FinishedQuiz session={session} />
      ) : (
        <RunningQuiz session={session} />
      )}
      <LeaveDialog guard={guard} title={t("leave.title")} message={t("leave.message")} />
    </Screen>
  );
}
