import { useKeepAwake } from "expo-keep-awake";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { LeaveDialog } from "../../components/LeaveDialog";
import { FinishedQuiz } from "../../components/quiz/FinishedQuiz";
import { RunningQuiz } from "../../components/quiz/RunningQuiz";
import { Screen } from "../../components/Screen";
import { selectSession } from "../../context/quizSessionsSlice";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { NotFoundScreen } from "../NotFoundScreen";

// Releasing the lock rejects if the system refused it, or if the Android activity is already gone.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

export function QuizRunScreen() {
  const { t } = useTranslation("quiz");
  const { sessionId } = useLocalSearchParams();
  const session = useSelector((state) => selectSession(state, sessionId));
  const guard = useLeaveGuard(session?.status === "running");
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);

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
