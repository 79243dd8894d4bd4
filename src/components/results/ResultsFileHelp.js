import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { SampleTable } from "./SampleTable";

const SCORING_APP_NAMES = ["QCMCam 1", "QCMCam 2", "Plickers", "ZipGrade"];

/** A card with the supported scoring apps and an accepted file. */
export function ResultsFileHelp() {
  const { t } = useTranslation("resultsFile");

  return (
    <Card title={t("help.title")} style={styles.card}>
      <AppText weight="bold">{t("help.apps")}</AppText>
      <View style={styles.apps}>
        {SCORING_APP_NAMES.map((appName) => (
          <Chip key={appName} label={appName} icon="checkmark" tone="green" />
        ))}
      </View>
      <AppText weight="bold">{t("help.table")}</AppText>
      <SampleTable />
      <AppText variant="secondary">{t("help.tableRules")}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  apps: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
