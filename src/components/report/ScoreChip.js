import { MISSING_VALUE } from "../../helpers/format";
import { Chip } from "../Chip";
import { getSuccessTone } from "./getSuccessTone";

/** Formats a score as a mark. There is none when no question is scored. */
export function formatScore(score, maxScore) {
  return maxScore === 0 ? MISSING_VALUE : `${score} / ${maxScore}`;
}

export function ScoreChip({ score, maxScore }) {
  const tone = maxScore === 0 ? "neutral" : getSuccessTone(score / maxScore);
  return <Chip label={formatScore(score, maxScore)} tone={tone} />;
}
