import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listShownQuestions } from "../../domain/quiz/questionBank";
import { spacing } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { AnswerKeyGrid } from "../quiz/AnswerKeyGrid";
import { ResultsFileHelp } from "../results/ResultsFileHelp";
import { SplitLayout } from "../SplitLayout";
import { ImportGuide } from "./ImportGuide";
import { ProjectButton } from "./ProjectButton";
import { ReuseButton } from "./ReuseButton";

// AnswerKeyGrid fills the height that it is given, with up to ten questions a row.
const KEY_PADDING = 44;
const KEY_ROW_HEIGHT = 58;

/** The state of a finished session before any import. */
export function EmptyReport({ session, namesSwitch }) {
  const { t } = useTranslation("quiz");
  const { isSplit } = useReportLayout();
  const questions = listShownQuestions(session);
  const keyHeight = KEY_PADDING + KEY_ROW_HEIGHT * Math.ceil(questions.length / 10);

  return (
    <SplitLayout
      isSplit={isSplit}
      start={<ImportGuide>{namesSwitch}</ImportGuide>}
      end={
        <>
          <View style={styles.keyHeader}>
            <AppText variant="heading" role="heading">
              {t("answerKey.title")}
            </AppText>
            <ProjectButton sessionId={session.id} />
          </View>
          <View style={{ height: keyHeight }}>
            <AnswerKeyGrid questions={questions} />
          </View>
          <ResultsFileHelp />
          {!isSplit && <ReuseButton sessionId={session.id} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  keyHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
