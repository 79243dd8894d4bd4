import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LESSON_FRACTIONS } from "../../domain/fractions/exercise";
import { useLayout } from "../../hooks/useLayout";
import { ActivitySummary } from "../ActivitySummary";
import { Button } from "../Button";
import { Card } from "../Card";
import { SplitLayout } from "../SplitLayout";
import { WorkedEquation } from "./WorkedEquation";

const POINT_KEYS = ["definition", "method", "gcd"];

export function LessonSummary({ onPractise }) {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape } = useLayout();
  const [, example] = LESSON_FRACTIONS;

  return (
    <>
      <SplitLayout
        isSplit={isLandscape}
        start={
          <ActivitySummary
            title={t("summary.title")}
            points={POINT_KEYS.map((key) => t(`summary.${key}`))}
            style={styles.growing}
          >
            {isWide && <WorkedEquation fraction={example} maxTileSize={56} />}
          </ActivitySummary>
        }
        end={
          <Card title={t("summary.fractions")} style={styles.growing}>
            {LESSON_FRACTIONS.map((fraction) => (
              <WorkedEquation
                key={fraction.numerator}
                fraction={fraction}
                maxTileSize={38}
                isOnHero={false}
              />
            ))}
          </Card>
        }
      />
      <Button label={t("practise")} icon="barbell" tone="green" onPress={onPractise} />
    </>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
