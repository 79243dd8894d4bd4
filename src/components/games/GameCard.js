import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MISSING_VALUE } from "../../helpers/format";
import { spacing } from "../../helpers/theme";
import { useGameSettingsLabel } from "../../hooks/useGameSettingsLabel";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { FeatureCard } from "../FeatureCard";
import { GAME_CATALOG } from "./gameCatalog";

/** The link to the set-up of `game`. `highestRow` is the result of `findHighestRow`. */
export function GameCard({ game, highestRow }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const getSettingsLabel = useGameSettingsLabel();
  const { path, tone, Illustration } = GAME_CATALOG[game];
  const bestLabel = t("common:score.bestValue", {
    score: highestRow?.record.score ?? MISSING_VALUE,
  });

  return (
    <FeatureCard
      title={t(`${game}.title`)}
      description={t(`${game}.description`)}
      statusLabel={highestRow ? bestLabel : t("bestScores.none")}
      illustration={<Illustration />}
      tone={tone}
      onPress={() => router.navigate(path)}
    >
      <View style={styles.bestScore}>
        <Chip icon="trophy" tone={highestRow ? "yellow" : "slate"} label={bestLabel} />
        {highestRow && (
          <AppText variant="secondary" size={13} weight="bold">
            {getSettingsLabel(game, highestRow.settings)}
          </AppText>
        )}
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  bestScore: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
