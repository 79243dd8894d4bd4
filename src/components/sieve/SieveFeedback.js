import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { Feedback } from "../Feedback";

const KINDS_BY_OUTCOME_CODE = {
  primeSelected: "correct",
  noMultipleLeft: "correct",
  crossed: "correct",
  allMultiplesCrossed: "correct",
  alreadyCrossed: "info",
  alreadyFound: "info",
  notPrime: "incorrect",
  notMultiple: "incorrect",
};

/** Explains the `outcome` of the latest move. A crossed multiple needs only its product. */
export function SieveFeedback({ outcome: { code, number, division }, style }) {
  const { t } = useTranslation("sieve");
  const { formatDivision } = useFormat();

  return (
    <Feedback
      kind={KINDS_BY_OUTCOME_CODE[code]}
      title={division && formatDivision(division)}
      message={code !== "crossed" && t(`feedback.${code}`, { number, divisor: division?.divisor })}
      style={style}
    />
  );
}
