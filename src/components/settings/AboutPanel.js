import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";

const LOGO_SOURCE = require("../../../assets/images/splash.png");

export function AboutPanel() {
  const { t } = useTranslation("settings");
  const { isWide } = useLayout();
  const logoSize = isWide ? 112 : 72;

  return (
    <HeroPanel style={styles.panel}>
      <Image aria-hidden source={LOGO_SOURCE} style={{ width: logoSize, height: logoSize }} />
      <View style={styles.texts}>
        <AppText variant="title" color={colors.heroText}>
          {t("about.name")}
        </AppText>
        <AppText size={isWide ? 17 : 15} color={colors.heroText}>
          {t("about.privacy")}
        </AppText>
        <AppText variant="secondary" color={colors.heroTextSecondary}>
          {t("about.version", { version: Constants.expoConfig.version })}
        </AppText>
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.xl },
  texts: { flex: 1, gap: spacing.xs },
});
