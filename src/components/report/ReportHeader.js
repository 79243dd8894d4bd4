import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isAbsent } from "../../domain/quiz/scoreAnswers";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { ScreenHeader } from "../ScreenHeader";

/** The class label and a summary of the session. `children` are the actions. */
export function ReportHeader({ session, results, children }) {
  const { t } = useTranslation("report");
  const { formatDate } = useFormat();
  const { isWide } = useLayout();
  const { isNarrow } = useReportLayout();
  const absentCount = results.filter(isAbsent).length;
  const summaryParts = [
    formatDate(session.createdAt),
    t("quiz:questionCount", { count: session.shownQuestionCount }),
    results.length > 0 && t("pupilCount", { count: results.length }),
  ];
  const absences = absentCount > 0 ? ` ${t("absentCount", { count: absentCount })}` : "";
  const summary = (
    <AppText variant="secondary" size={isNarrow ? 13 : undefined}>
      {summaryParts.filter(Boolean).join(" · ") + absences}
    </AppText>
  );

  return (
    <>
      <ScreenHeader>
        <View style={styles.titles}>
          <AppText
            testID="user-text"
            variant="title"
            role="heading"
            size={isWide ? 30 : 21}
            numberOfLines={isNarrow ? 2 : 1}
          >
            {session.classLabel}
          </AppText>
          {!isNarrow && summary}
        </View>
        {children}
      </ScreenHeader>
      {isNarrow && summary}
    </>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
