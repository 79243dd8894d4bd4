import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { buildFactorTree } from "../../../domain/arithmetic/factorization";
import { useElementSize } from "../../../hooks/useElementSize";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { RowCard } from "../CardRow";
import { listTreeLines } from "../steps/factorizationLines";
import { removeHighlights } from "../steps/lineFormat";
import { FactorTree } from "./FactorTree";

export function FactorTreeCard({ n }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const [{ width }, handleLayout] = useElementSize({ width: 280 });
  const tree = buildFactorTree(n);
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
        <FactorTree tree={tree} availableWidth={width} />
      </View>
      <AppText variant="secondary">{t("factorization.treeNote")}</AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
