import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";

const QUESTION_TITLES = ["Q1", "Q2", "Q3", "Q4", "Q5"];
const SAMPLE_ROWS = [
  ["Zoé", "A", "C", "B", "D", "A"],
  ["Noé", "B", "", "B", "D", "C"],
  ["Maël", "abs", "abs", "abs", "abs", "abs"],
];

function SampleRow({ cells, isHeader = false }) {
  return (
    <View style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {cells.map((cell, columnIndex) => (
        <View key={columnIndex} style={columnIndex === 0 ? styles.nameCell : styles.answerCell}>
          <AppText
            isFixedSize
            size={15}
            weight={isHeader || columnIndex === 0 ? "extraBold" : "medium"}
            color={isHeader ? palettes.green.text : undefined}
          >
            {cell}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** An illustration of an accepted plain table, as a spreadsheet shows it. */
export function SampleTable() {
  const { t } = useTranslation("resultsFile");

  return (
    <View accessible role="img" aria-label={t("help.sampleDescription")} style={styles.table}>
      <SampleRow cells={[t("help.nameTitle"), ...QUESTION_TITLES]} isHeader />
      {SAMPLE_ROWS.map((cells) => (
        <SampleRow key={cells[0]} cells={cells} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radii.cell,
    borderWidth: 2,
    borderColor: colors.border,
  },
  row: { flexGrow: 1, flexDirection: "row", minHeight: 34 },
  headerRow: { backgroundColor: palettes.green.tint },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  nameCell: { width: "24%", justifyContent: "center", paddingLeft: spacing.sm },
  answerCell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
