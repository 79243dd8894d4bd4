import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { NumberTile } from "../NumberTile";
import { Screen } from "../Screen";
import { ScrollArea } from "../ScrollArea";

const TILES = [
  { label: "2", tone: "blue" },
  { label: "3", tone: "yellow" },
  { label: "?", tone: "neutral" },
  { label: "7", tone: "purple" },
];

/** A whole screen that reports an error, with a button to the home screen. */
export function ErrorNotice({ title, message, onGoHome }) {
  const { t } = useTranslation();
  const illustration = (
    <View style={styles.tiles}>
      {TILES.map((tile) => (
        <NumberTile key={tile.label} {...tile} isFilled size={64} />
      ))}
    </View>
  );

  return (
    <Screen isFullScreen>
      <ScrollArea>
        <EmptyState illustration={illustration} title={title} message={message}>
          <Button label={t("actions.goHome")} icon="home" tone="green" onPress={onGoHome} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", gap: spacing.sm } });
