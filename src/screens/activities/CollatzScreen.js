import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Calculator } from "../../components/Calculator";
import { CollatzResult } from "../../components/collatz/CollatzResult";
import { ProgramCard } from "../../components/collatz/ProgramCard";
import { SequenceIllustration } from "../../components/collatz/SequenceIllustration";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { START_VALUE_RANGE } from "../../domain/collatz/sequence";
import { useLayout } from "../../hooks/useLayout";

const EXAMPLES = [13, 27, 837799].map((startValue) => ({ startValue }));

export function CollatzScreen() {
  const { t } = useTranslation("collatz");
  const router = useRouter();
  const { isWide, isLandscape } = useLayout();
  const isNarrow = !isWide && !isLandscape;
  const questionsButton = (
    <Button
      label={t("questionsTitle")}
      icon="bulb"
      tone="yellow"
      onPress={() => router.navigate("/syracuse/questions")}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t("title")} subtitle={t("goal")}>
        {!isNarrow && questionsButton}
      </ScreenHeader>
      <Calculator
        fields={{ startValue: { label: t("startValue"), ...START_VALUE_RANGE } }}
        tone="green"
        header={<ProgramCard />}
        placeholder={{
          illustration: <SequenceIllustration />,
          title: t("placeholder.title"),
          message: t("placeholder.message"),
          examples: EXAMPLES,
        }}
        renderResult={({ startValue }) => <CollatzResult startValue={startValue} />}
      />
      {isNarrow && questionsButton}
    </Screen>
  );
}
