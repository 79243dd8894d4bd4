import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { buildFactorTree, hasLongFactorization } from "../../../domain/arithmetic/factorization";
import { useElementSize } from "../../../hooks/useElementSize";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { RowCard } from "../CardRow";
import { ExpandButton } from "../ExpandButton";
import { listTreeLines } from "../steps/factorizationLines";
import { removeHighlights } from "../steps/lineFormat";
import { FactorTree } from "./FactorTree";
import { layOutFactorTree } from "./layOutFactorTree";

const COLLAPSED_DEPTH = 2;

export function FactorTreeCard({ n }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const [{ width }, handleLayout] = useElementSize({ width: 280 });
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = hasLongFactorization(n);
  const isCollapsed = isLong && !isExpanded;
  const tree = buildFactorTree(n, isCollapsed ? COLLAPSED_DEPTH : Infinity);
  const equalities = listTreeLines(tree, format).map(({ equality }) => removeHighlights(equality));

  return (
    <RowCard title={t("factorization.tree")} preferredWidth={420} entryIndex={1}>
      <View
        accessible
        role="img"
        aria-label={equalities.join(". ") || format.formatInteger(n)}
        onLayout={handleLayout}
        style={styles.frame}
      >
        <FactorTree layout={layOutFactorTree(tree, width, format.formatInteger)} />
      </View>
      <AppText variant="secondary">
        {t(isCollapsed ? "factorization.collapsedTreeNote" : "factorization.treeNote")}
      </AppText>
      {isLong && (
        <ExpandButton
          label={t(isExpanded ? "factorization.collapseTree" : "factorization.expandTree")}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
