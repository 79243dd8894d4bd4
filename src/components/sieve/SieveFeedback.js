import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormat } from "../../hooks/useFormat";
import { Feedback } from "../Feedback";

const KINDS_BY_OUTCOME_CODE = {
  notPrime: "incorrect",
  notMultiple: "incorrect",
  alreadyCrossed: "info",
  alreadyFound: "info",
  noMultipleLeft: "correct",
  allMultiplesCrossed: "correct",
};

/** Explains the `outcome` of the latest move, unless the grid already shows it. */
export function SieveFeedback({ outcome }) {
  const { t } = useTranslation("sieve");
  const { formatDivision } = useFormat();
  const { code, number, division } = outcome;
  const kind = KINDS_BY_OUTCOME_CODE[code];
  useAnnouncement(code === "primeSelected" && t("feedback.primeSelected", { number }));
  if (!kind) return null;

  return (
    <Feedback
      kind={kind}
      title={division && formatDivision(division)}
      message={t(`feedback.${code}`, { number, divisor: division?.divisor })}
    />
  );
}
