import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { Card } from "../Card";
import { Explanation } from "../games/Explanation";
import { NumberTile } from "../NumberTile";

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
        <View key={title} style={styles.row}>
          <NumberTile label={number} tone="red" size={48} />
          <View style={styles.texts}>
            <Explanation title={title} reason={message} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
