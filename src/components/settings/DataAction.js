import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToast } from "react-native-toast-notifications";

import { spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ConfirmDialog } from "../ConfirmDialog";

/**
 * A destructive action with its confirmation. `name` is its key in the settings namespace.
 * `onConfirm` resolves to whether the change was stored.
 */
export function DataAction({ name, icon, onConfirm }) {
  const { t } = useTranslation("settings");
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    if (await onConfirm()) toast.show(t(`${name}.done`));
  }

  return (
    <View style={styles.action}>
      <AppText variant="secondary">{t(`${name}.description`)}</AppText>
      <Button label={t(`${name}.action`)} icon={icon} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t(`${name}.question`)}
          message={t(`${name}.consequence`)}
          confirmLabel={t("erase")}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, justifyContent: "space-between", gap: spacing.md },
});
