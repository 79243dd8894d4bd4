import { useTranslation } from "react-i18next";

import { reduceFraction } from "../../domain/fractions/reducedFraction";
import { colors } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { ExercisePanel } from "./ExercisePanel";
import { FractionEquation } from "./FractionEquation";
import { PhaseIndicator } from "./PhaseIndicator";

function getResult({ phase, fraction }, isWide) {
  if (phase === "solved") return reduceFraction(fraction);
  return phase === "answer" && isWide ? "unknown" : undefined;
}

/** The equation of `exercise` as far as the pupil has built it. */
export function LessonPanel({ exercise, dispatch }) {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape } = useLayout();
  const { fraction, factors, phase, selection } = exercise;
  const isCancelling = phase === "cancellation";
  const handleFactorPress = (term, index) => dispatch({ type: "factorPressed", term, index });

  return (
    <ExercisePanel>
      {isWide && <PhaseIndicator phase={phase} />}
      <FractionEquation
        fraction={fraction}
        factors={factors}
        result={getResult(exercise, isWide)}
        activeTerm={phase}
        selection={selection}
        maxTileSize={isWide ? 88 : 48}
        isMultiline={!isWide && !isLandscape && isCancelling}
        onFactorPress={isCancelling ? handleFactorPress : undefined}
      />
      {isWide && (
        <AppText color={colors.heroTextSecondary} align="center">
          {t("definition")}
        </AppText>
      )}
    </ExercisePanel>
  );
}
