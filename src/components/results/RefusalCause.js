import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatColumnName } from "../../domain/results/formatColumnName";
import { palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Feedback } from "../Feedback";
import { SampleTable } from "./SampleTable";
import { UserTextList } from "./UserTextList";

const CODES_WITH_SAMPLE = ["unknownFormat", "missingNameColumn"];

/** Explains a `ResultsFileError`. An invalid cell can hold a name, so `areNamesHidden` omits it. */
export function RefusalCause({ error, areNamesHidden }) {
  const { t } = useTranslation("resultsFile");
  const { value, columnNumber, ...numbers } = error.details;
  const columnName = columnNumber && formatColumnName(columnNumber);

  return (
    <>
      <Feedback
        kind="incorrect"
        title={t(`refusal.${error.code}.cause`, { ...numbers, columnName })}
        message={t(`refusal.${error.code}.advice`)}
      >
        {value && !areNamesHidden && (
          <View style={styles.valueRow}>
            <AppText size={16} color={palettes.red.text}>
              {t("refusal.cellValue")}
            </AppText>
            <UserTextList texts={[value]} tone="red" style={styles.value} />
          </View>
        )}
      </Feedback>
      {CODES_WITH_SAMPLE.includes(error.code) && <SampleTable />}
      <AppText variant="secondary">{t("refusal.nothingSaved")}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flex: 1 },
});
