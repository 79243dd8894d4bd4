import { useTranslation } from "react-i18next";

import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { Card } from "../Card";
import { MistakeRow } from "../games/MistakeRow";
import { Explanation } from "../score/Explanation";

const MAX_ROW_COUNT = 10;

/** Explains the latest distinct illegal taps of a game. */
export function RejectionReview({ rejections }) {
  const { t } = useTranslation("games");
  const { explainRejection } = useJuniperTexts();
  const rows = rejections.map((rejection) => ({ ...rejection, ...explainRejection(rejection) }));
  const distinctRows = [...new Map(rows.map((row) => [row.title, row])).values()];

  return (
    <Card title={t("review.mistakes")} entryIndex={2}>
      {distinctRows.slice(-MAX_ROW_COUNT).map(({ number, title, message }) => (
        <MistakeRow key={title} number={number}>
          <Explanation title={title} reason={message} />
        </MistakeRow>
      ))}
    </Card>
  );
}
