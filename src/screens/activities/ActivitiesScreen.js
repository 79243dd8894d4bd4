import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { CollatzIllustration } from "../../components/activities/CollatzIllustration";
import { FractionsIllustration } from "../../components/activities/FractionsIllustration";
import { GearsIllustration } from "../../components/activities/GearsIllustration";
import { QuizPanel } from "../../components/activities/QuizPanel";
import { SieveIllustration } from "../../components/activities/SieveIllustration";
import { CardGrid } from "../../components/CardGrid";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollArea } from "../../components/ScrollArea";
import { useLayout } from "../../hooks/useLayout";

const MIN_FOUR_COLUMN_WIDTH = 1060;

const ACTIVITIES = [
  { activity: "sieve", path: "/sieve", tone: "green", illustration: <SieveIllustration /> },
  { activity: "gears", path: "/gears", tone: "blue", illustration: <GearsIllustration /> },
  {
    activity: "irreducibles",
    path: "/fractions",
    tone: "purple",
    illustration: <FractionsIllustration />,
  },
  { activity: "syracuse", path: "/syracuse", tone: "red", illustration: <CollatzIllustration /> },
];

function getColumnCount({ width, isWide, isShort }) {
  if (isWide && width >= MIN_FOUR_COLUMN_WIDTH) return 4;
  return isWide || isShort ? 2 : 1;
}

export function ActivitiesScreen() {
  const { t } = useTranslation("activities");
  const layout = useLayout();

  return (
    <Screen>
      <ScreenHeader
        navigation="none"
        title={t("common:tabs.activities")}
        subtitle={layout.isShort ? undefined : t("subtitle")}
      />
      <ScrollArea>
        <QuizPanel />
        <CardGrid columnCount={getColumnCount(layout)}>
          {ACTIVITIES.map((card) => (
            <ActivityCard key={card.activity} {...card} />
          ))}
        </CardGrid>
      </ScrollArea>
    </Screen>
  );
}
