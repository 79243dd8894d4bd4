import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { BestScoreCard } from "../../components/games/BestScoreCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SplitLayout } from "../../components/SplitLayout";
import { selectBestGameScores } from "../../context/gameScoresSlice";
import { countStars, listBestScoreRows } from "../../domain/games/bestScores";
import { useLayout } from "../../hooks/useLayout";

export function BestScoresScreen() {
  const { t } = useTranslation("games");
  const { isLandscape } = useLayout();
  const rows = listBestScoreRows(useSelector(selectBestGameScores));
  const { starCount, maxStarCount } = countStars(rows);
  const subtitle = rows.some(({ record }) => record !== null)
    ? t("stars.total", { count: starCount, maxStarCount })
    : t("bestScores.empty");

  return (
    <Screen>
      <ScreenHeader title={t("bestScores.title")} subtitle={subtitle} />
      <SplitLayout
        isSplit={isLandscape}
        start={
          <>
            <BestScoreCard game="divisibox" rows={rows} entryIndex={0} />
            <BestScoreCard game="juniper" rows={rows} entryIndex={1} />
          </>
        }
        end={<BestScoreCard game="prime" rows={rows} entryIndex={2} />}
      />
    </Screen>
  );
}
