import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button } from "../../components/Button";
import { DeleteQuizDialog } from "../../components/quiz/DeleteQuizDialog";
import { ClassReport } from "../../components/report/ClassReport";
import { EmptyReport } from "../../components/report/EmptyReport";
import { ReportHeader } from "../../components/report/ReportHeader";
import { ReuseButton } from "../../components/report/ReuseButton";
import { ImportButton } from "../../components/results/ImportButton";
import { UnsavedResultsBanner } from "../../components/results/UnsavedResultsBanner";
import { Screen } from "../../components/Screen";
import { SwitchRow } from "../../components/SwitchRow";
import { selectSessionResults } from "../../context/pupilResultsSlice";
import { selectSession } from "../../context/quizSessionsSlice";
import { useReportLayout } from "../../hooks/useReportLayout";
import { NotFoundScreen } from "../NotFoundScreen";

export function ClassReportScreen() {
  const { t } = useTranslation("report");
  const router = useRouter();
  const { sessionId } = useLocalSearchParams();
  const { isSplit, isNarrow } = useReportLayout();
  const session = useSelector((state) => selectSession(state, sessionId));
  const results = useSelector((state) => selectSessionResults(state, sessionId));
  const [areNamesHidden, setAreNamesHidden] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  // A deleted session leaves the store before its screen closes.
  if (!session && isDeleting) return <Screen />;
  if (session?.status !== "finished") return <NotFoundScreen />;

  const namesSwitch = (
    <SwitchRow label={t("hideNames")} value={areNamesHidden} onChange={setAreNamesHidden} />
  );

  return (
    <Screen>
      <ReportHeader session={session} results={results}>
        {isSplit && <ReuseButton sessionId={sessionId} />}
        <ImportButton session={session} areNamesHidden={areNamesHidden} isIconOnly={isNarrow} />
        <Button
          isIconOnly
          icon="trash-outline"
          label={t("quiz:deletion.action")}
          onPress={() => setIsDeleting(true)}
        />
      </ReportHeader>
      <UnsavedResultsBanner />
      {results.length === 0 ? (
        <EmptyReport session={session} namesSwitch={namesSwitch} />
      ) : (
        <ClassReport
          session={session}
          results={results}
          areNamesHidden={areNamesHidden}
          namesSwitch={namesSwitch}
        />
      )}
      {isDeleting && (
        <DeleteQuizDialog
          session={session}
          onCancel={() => setIsDeleting(false)}
          onDeleted={() => router.dismissTo("/quiz")}
        />
      )}
    </Screen>
  );
}
