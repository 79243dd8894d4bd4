import { useTranslation } from "react-i18next";

import { useReportLayout } from "../../hooks/useReportLayout";
import { Card } from "../Card";
import { ResultsFileHelp } from "../results/ResultsFileHelp";
import { SplitLayout } from "../SplitLayout";
import { ImportGuide } from "./ImportGuide";
import { ProjectButton } from "./ProjectButton";
import { ReuseButton } from "./ReuseButton";

/** The state of a finished session before any import. */
export function EmptyReport({ session, namesSwitch }) {
  const { t } = useTranslation("report");
  const { isSplit } = useReportLayout();

  return (
    <SplitLayout
      isSplit={isSplit}
      start={<ImportGuide>{namesSwitch}</ImportGuide>}
      end={
        <>
          <Card title={t("empty.answerKey")} entryIndex={1}>
            <ProjectButton sessionId={session.id} />
          </Card>
          <ResultsFileHelp />
          {!isSplit && <ReuseButton sessionId={session.id} />}
        </>
      }
    />
  );
}
