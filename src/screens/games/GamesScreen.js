import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { CardGrid } from "../../components/CardGrid";
import { GameCard } from "../../components/games/GameCard";
import { GAME_CATALOG } from "../../components/games/gameCatalog";
import { StarTotalPanel } from "../../components/games/StarTotalPanel";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollArea } from "../../components/ScrollArea";
import { selectBestGameScores } from "../../context/gameScoresSlice";
import { countStars, findHighestRow, listBestScoreRows } from "../../domain/games/bestScores";
import { useLayout } from "../../hooks/useLayout";

export function GamesScreen() {
  const { t } = useTranslation("games");
  const { isWide, isShort, isLandscape } = useLayout();
  const rows = listBestScoreRows(useSelector(selectBestGameScores));
  const hasSingleRow = isWide && isLandscape;
  const cards = Object.keys(GAME_CATALOG).map((game) => (
    <GameCard key={game} game={game} highestRow={findHighestRow(rows, game)} />
  ));
  const panel = <StarTotalPanel {...countStars(rows)} isBanner={hasSingleRow} />;

  return (
    <Screen>
      <ScreenHeader
        navigation="none"
        title={t("common:tabs.games")}
        subtitle={isShort ? undefined : t("subtitle")}
      />
      <ScrollArea>
        {hasSingleRow ? (
          <>
            <CardGrid columnCount={3}>{cards}</CardGrid>
            {panel}
          </>
        ) : (
          <CardGrid columnCount={isWide || isShort ? 2 : 1}>
            {cards}
            {panel}
          </CardGrid>
        )}
      </ScrollArea>
    </Screen>
  );
}
