import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useGameSettingsLabel } from "../../hooks/useGameSettingsLabel";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { Feedback } from "../Feedback";
import { ScreenHeader } from "../ScreenHeader";
import { ScrollArea } from "../ScrollArea";
import { ChainPanel } from "./ChainPanel";
import { DuoStatus } from "./DuoStatus";
import { JuniperGrid } from "./JuniperGrid";
import { SoloStatus } from "./SoloStatus";

function JuniperHeader({ mode, gridSize, onShowRules }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const getSettingsLabel = useGameSettingsLabel();

  return (
    <ScreenHeader
      navigation="close"
      title={t("games:juniper.title")}
      subtitle={getSettingsLabel("juniper", { mode, gridSize })}
    >
      <Button
        label={t("setup.rules")}
        icon="book-outline"
        isIconOnly={!isWide}
        onPress={onShowRules}
      />
    </ScreenHeader>
  );
}

/** A game in play. `rejection` is the illegal tap to explain, or `null`. */
export function JuniperBoard({ game, rejection, onNumberPress, onUndo, onShowRules }) {
  const { isWide, isShort } = useLayout();
  const { getPlayerName, getPrompt, explainRejection } = useJuniperTexts();
  const prompt = getPrompt(game);
  const bannerPrompt = isWide ? prompt : null;
  // In a compact window the prompt is a Feedback, which announces itself.
  useAnnouncement(isWide ? `${getPlayerName(game, game.turn)}. ${prompt}` : "");

  const header = (
    <JuniperHeader mode={game.mode} gridSize={game.gridSize} onShowRules={onShowRules} />
  );
  const status =
    game.mode === "duo" ? (
      <DuoStatus game={game} prompt={bannerPrompt} />
    ) : (
      <SoloStatus game={game} prompt={bannerPrompt} onUndo={onUndo} />
    );
  const grid = <JuniperGrid game={game} rejection={rejection} onNumberPress={onNumberPress} />;
  const rejectionFeedback = rejection && (
    <Feedback
      key={rejection.id}
      kind="incorrect"
      {...explainRejection(rejection)}
      style={isWide ? styles.wideFeedback : styles.compactFeedback}
    />
  );

  if (isWide) {
    return (
      <>
        {header}
        {status}
        {grid}
        <View style={styles.row}>
          <ChainPanel game={game} style={styles.flexible} />
          {rejectionFeedback}
        </View>
      </>
    );
  }

  const feedback = rejectionFeedback ?? (
    <Feedback
      kind="info"
      title={game.mode === "duo" ? getPlayerName(game, game.turn) : undefined}
      message={prompt}
      style={styles.compactFeedback}
    />
  );

  if (isShort) {
    return (
      <View style={[styles.row, styles.flexible]}>
        <View style={styles.sidePane}>
          {header}
          <ScrollArea contentStyle={styles.sideContent}>
            {status}
            {feedback}
            <ChainPanel game={game} style={styles.growing} />
          </ScrollArea>
        </View>
        {grid}
      </View>
    );
  }

  return (
    <>
      {header}
      {status}
      {grid}
      {feedback}
      <ChainPanel game={game} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  sidePane: { width: 310, gap: spacing.sm },
  sideContent: { gap: spacing.sm },
  wideFeedback: { width: "45%", alignItems: "center" },
  // The height of the longest explanation, so that the grid does not move when one appears.
  compactFeedback: { minHeight: 106, alignItems: "center" },
});
