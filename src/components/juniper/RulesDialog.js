import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { AppText } from "../AppText";
import { Dialog } from "../Dialog";
import { NumberTile } from "../NumberTile";

export function RulesDialog({ game, onClose }) {
  const { t } = useTranslation();
  const { listRules } = useJuniperTexts();

  return (
    <Dialog
      title={t("setup.rules")}
      actions={[{ label: t("actions.continue"), tone: "purple", onPress: onClose }]}
      onDismiss={onClose}
    >
      {listRules(game).map((rule, index) => (
        <View key={rule} style={styles.rule}>
          <NumberTile label={index + 1} tone="purple" size={32} />
          <AppText style={styles.text}>{rule}</AppText>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
