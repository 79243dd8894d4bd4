import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { computeCollatzSequence } from "../../domain/collatz/sequence";
import { colors } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { ActivitySummary } from "../ActivitySummary";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { SplitLayout } from "../SplitLayout";
import { SequenceIllustration } from "./SequenceIllustration";
import { TermChain } from "./TermChain";

const EXAMPLE_TERMS = computeCollatzSequence(5).terms;
/** 97 has the most steps of the start values below 100. */
const CHALLENGE_STEP_COUNT = computeCollatzSequence(97).stepCount;
const POINT_NAMES = ["stepCount", "maxTerm", "cycle", "comparison", "proof"];

export function CollatzSummary() {
  const { t } = useTranslation("collatz");
  const { isWide, isShort, isLandscape } = useLayout();
  const router = useRouter();

  return (
    <SplitLayout
      isSplit={isLandscape}
      start={
        <ActivitySummary
          title={t("summary.title")}
          points={POINT_NAMES.map((name) => t(`summary.points.${name}`))}
          style={styles.panel}
        >
          {isWide && (
            <TermChain terms={EXAMPLE_TERMS} size={52} arrowColor={colors.heroTextSecondary} />
          )}
        </ActivitySummary>
      }
      end={
        <Card style={styles.panel}>
          <EmptyState
            illustration={!isShort && <SequenceIllustration />}
            title={t("summary.challenge.title")}
            message={t("summary.challenge.message", { stepCount: CHALLENGE_STEP_COUNT })}
          >
            <Button
              label={t("summary.explore")}
              icon="analytics"
              tone="green"
              onPress={() => router.dismissTo("/syracuse")}
            />
          </EmptyState>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, justifyContent: "center" } });
