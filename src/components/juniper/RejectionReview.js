import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { NumberTile } from "../NumberTile";

const MAX_ROW_COUNT = 10;

/** Explains the latest distinct illegal taps of a game. */
export function RejectionReview({ rejections }) {
  const { t } = useTranslation("juniper");
  const { explainRejection } = useJuniperTexts();
  const rows = rejections.map((rejection) => ({ ...rejection, ...explainRejection(rejection) }));
  const distinctRows = [...new Map(rows.map((row) => [row.title, row])).values()];

  return (
    <Card title={t("end.review")} entryIndex={2}>
      {distinctRows.slice(-MAX_ROW_COUNT).map(({ number, title, message }) => (
        <View key={title} accessible style={styles.row}>
          <NumberTile label={number} tone="red" size={48} />
          <View style={styles.texts}>
            <AppText weight="extraBold">{title}</AppText>
            <AppText variant="secondary">{message}</AppText>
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
