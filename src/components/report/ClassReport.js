import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listShownQuestions } from "../../domain/quiz/questionBank";
import { anonymizeResults } from "../../domain/report/anonymizeResults";
import { buildClassReport } from "../../domain/report/buildClassReport";
import { spacing } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { ScrollArea } from "../ScrollArea";
import { PriorityCard } from "./PriorityCard";
import { PupilDialog } from "./PupilDialog";
import { ResultsCard } from "./ResultsCard";
import { ReuseButton } from "./ReuseButton";
import { TopicCards } from "./TopicCards";

/** The report of a session that has `results`. `namesSwitch` is the control for `areNamesHidden`. */
export function ClassReport({ session, results, areNamesHidden, namesSwitch }) {
  const { t } = useTranslation("report");
  const { isSplit } = useReportLayout();
  const [selectedId, setSelectedId] = useState(null);
  // React Compiler would recompute this with `report`, and render every answer row on a correction.
  const questions = useMemo(() => listShownQuestions(session), [session]);
  const report = buildClassReport(questions, results);
  // Only these results go to the children, so none of them can show a hidden name.
  const shownResults = areNamesHidden
    ? anonymizeResults(results, (number) => t("hiddenName", { number }))
    : results;
  const selectedResult = shownResults.find(({ id }) => id === selectedId);

  return (
    <>
      <ScrollArea scrollEnabled={!isSplit} contentStyle={isSplit && styles.splitContent}>
        <TopicCards topics={report.topics} />
        <View style={[styles.panes, isSplit && styles.splitPanes]}>
          <PriorityCard sessionId={session.id} report={report} style={isSplit && styles.priority} />
          <ResultsCard
            sessionId={session.id}
            report={report}
            results={shownResults}
            accessory={namesSwitch}
            onSelectPupil={setSelectedId}
            style={isSplit && styles.results}
          />
        </View>
        {!isSplit && <ReuseButton sessionId={session.id} />}
      </ScrollArea>
      {selectedResult && (
        <PupilDialog
          result={selectedResult}
          questions={questions}
          report={report}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  splitContent: { flex: 1 },
  panes: { gap: spacing.lg },
  splitPanes: { flex: 1, flexDirection: "row-reverse" },
  priority: { flex: 4 },
  results: { flex: 5 },
});
