import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { TOOL_RANGES } from "../../domain/arithmetic/toolInputs";
import { Calculator } from "../Calculator";
import { FramedIllustration } from "./root/FramedIllustration";

/** The Calculator of the tool `toolId`, with its ranges, empty state and Step by step button. */
export function ToolCalculator({ toolId, examples, renderNote, renderResult }) {
  const { t } = useTranslation("toolbox");
  const router = useRouter();
  const fields = Object.fromEntries(
    Object.entries(TOOL_RANGES[toolId]).map(([name, range]) => [
      name,
      { ...range, label: t(`fields.${name}`) },
    ]),
  );

  return (
    <Calculator
      fields={fields}
      tone="blue"
      placeholder={{
        illustration: <FramedIllustration toolId={toolId} />,
        title: t(`${toolId}.emptyTitle`),
        message: t(`${toolId}.emptyMessage`),
        examples,
      }}
      secondaryAction={{
        label: t("steps:projector.title"),
        icon: "easel",
        onPress: (params) => router.navigate({ pathname: `/steps/${toolId}`, params }),
      }}
      renderNote={renderNote}
      renderResult={renderResult}
    />
  );
}
