import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import { Screen } from "../../components/Screen";
import { StepPlayer } from "../../components/toolbox/steps/StepPlayer";
import { TOOL_METHODS } from "../../components/toolbox/steps/toolMethods";
import { SwitchingHeader } from "../../components/toolbox/SwitchingHeader";
import { parseToolInputs } from "../../domain/arithmetic/toolInputs";
import { useLayout } from "../../hooks/useLayout";
import { useStepFormat } from "../../hooks/useStepFormat";
import { useWakeLock } from "../../hooks/useWakeLock";
import { NotFoundScreen } from "../NotFoundScreen";

function Projector({ methods, inputs }) {
  const { t } = useTranslation("steps");
  const format = useStepFormat();
  const { isWide, isShort } = useLayout();
  const methodIds = Object.keys(methods);
  const [methodId, setMethodId] = useState(methodIds[0]);
  const { question, lines, conclusion, diagram } = methods[methodId](inputs, format);
  useWakeLock();

  // A phone in landscape has no room for the question on a row of its own.
  return (
    <Screen isFullScreen>
      <SwitchingHeader
        navigation="close"
        title={isShort ? question : t("projector.title")}
        label={t("projector.method")}
        options={methodIds.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={methodId}
        onChange={setMethodId}
      />
      {!isShort && (
        <AppText variant="title" role="heading" size={isWide ? 40 : 23}>
          {question}
        </AppText>
      )}
      <StepPlayer key={methodId} lines={lines} conclusion={conclusion} diagram={diagram} />
    </Screen>
  );
}

/** The projector view of the route's `toolId`, applied to the inputs in its query. */
export function StepByStepScreen() {
  const parameters = useLocalSearchParams();
  const inputs = parseToolInputs(parameters.toolId, parameters);
  if (inputs === null) return <NotFoundScreen />;

  return (
    <Projector key={parameters.toolId} methods={TOOL_METHODS[parameters.toolId]} inputs={inputs} />
  );
}
