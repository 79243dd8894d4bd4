import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listEuclidSteps } from "../../../domain/arithmetic/gcd";
import { colors, spacing } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { useLayout } from "../../../hooks/useLayout";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { Card } from "../../Card";
import { HeroHeading } from "../../HeroHeading";
import { HeroPanel } from "../../HeroPanel";
import { Equality } from "../steps/Equality";
import { formatDivisionStep } from "../steps/lineFormat";

const EXAMPLE = { a: 240, b: 46 };

function BoardIllustration() {
  const format = useFormat();
  const divisions = listEuclidSteps(EXAMPLE.a, EXAMPLE.b).slice(0, 3);

  return (
    <Card aria-hidden style={styles.board}>
      {divisions.map((division) => (
        <Equality
          key={division.dividend}
          text={formatDivisionStep(division, format)}
          size={26}
          isFixedSize
        />
      ))}
    </Card>
  );
}

/** Presents the projector view, and opens it on an example. */
export function StepByStepPanel() {
  const { t } = useTranslation("toolbox");
  const router = useRouter();
  const { isWide, isShort } = useLayout();

  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.texts}>
        <HeroHeading
          label={t("root.projectorLabel")}
          title={t("root.projectorTitle")}
          size={isWide ? 34 : 24}
        />
        <AppText color={colors.heroTextSecondary}>{t("root.projectorDescription")}</AppText>
        <Button
          label={t("root.projectorAction")}
          icon="easel"
          tone="yellow"
          onPress={() => router.navigate({ pathname: "/steps/two-integers", params: EXAMPLE })}
          style={styles.action}
        />
      </View>
      {(isWide || isShort) && <BoardIllustration />}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  texts: { flex: 1, gap: spacing.sm },
  action: { alignSelf: "flex-start", marginTop: spacing.xs },
  board: { paddingHorizontal: spacing.xl, transform: [{ rotate: "2deg" }] },
});
