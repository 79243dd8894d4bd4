import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { BestScoreRow } from "./BestScoreRow";
import { GAME_CATALOG } from "./gameCatalog";

/** The best scores of `game` among `rows`, the result of `listBestScoreRows`. */
export function BestScoreCard({ game, rows, entryIndex }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const { path, tone, icon } = GAME_CATALOG[game];
  const title = t(`${game}.title`);

  return (
    <Card entryIndex={entryIndex} style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: palettes[tone].tint }]}>
          <Icon name={icon} size={26} color={palettes[tone].fill} />
        </View>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <Button
          isIconOnly
          icon="play"
          tone={tone}
          label={t("bestScores.play", { title })}
          onPress={() => router.navigate(path)}
        />
      </View>
      {rows
        .filter((row) => row.game === game)
        .map((row) => (
          <BestScoreRow key={row.settingsKey} row={row} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingBottom: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.md },
  badge: { padding: spacing.md, borderRadius: radii.cell },
  title: { flex: 1 },
});
