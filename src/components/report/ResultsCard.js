import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { Card } from "../Card";
import { SegmentedControl } from "../SegmentedControl";
import { Pane } from "./Pane";
import { PupilTable } from "./PupilTable";
import { PupilTableHeader } from "./PupilTableHeader";
import { QuestionList } from "./QuestionList";
import { RemoveResultsButton } from "./RemoveResultsButton";
import { SupportGroups } from "./SupportGroups";

const VIEWS = ["pupils", "questions", "groups"];

/** The results by pupil, by question or as support groups. `accessory` is shown beside the views. */
export function ResultsCard({ sessionId, report, results, accessory, onSelectPupil, style }) {
  const { t } = useTranslation("report");
  const { isNarrow } = useReportLayout();
  const paneRef = useRef(null);
  const [view, setView] = useState("pupils");
  const [sort, setSort] = useState({ key: "label", isDescending: false });
  const viewKeyPrefix = isNarrow ? "shortViews" : "views";

  function handleSortChange(nextSort) {
    setSort(nextSort);
    paneRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Card entryIndex={4} style={[styles.card, style]}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t("views.label")}
          options={VIEWS.map((value) => ({ value, label: t(`${viewKeyPrefix}.${value}`) }))}
          value={view}
          onChange={setView}
          style={styles.views}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {view === "pupils" && <PupilTableHeader sort={sort} onSortChange={handleSortChange} />}
      <Pane key={view} ref={paneRef} contentStyle={view !== "pupils" && styles.spacedContent}>
        {view === "pupils" && (
          <>
            <PupilTable
              results={results}
              maxScores={report.maxScores}
              sort={sort}
              onSelect={onSelectPupil}
            />
            <RemoveResultsButton sessionId={sessionId} />
          </>
        )}
        {view === "questions" && <QuestionList sessionId={sessionId} analyses={report.analyses} />}
        {view === "groups" && (
          <SupportGroups results={results} topics={report.topics} onSelect={onSelectPupil} />
        )}
      </Pane>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, gap: 0 },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  views: { flexGrow: 100, flexShrink: 1 },
  accessory: { flexGrow: 1 },
  spacedContent: { paddingTop: spacing.md },
});
