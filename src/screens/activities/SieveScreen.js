import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { RestartButton } from "../../components/RestartButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SieveGrid } from "../../components/sieve/SieveGrid";
import { SievePanel } from "../../components/sieve/SievePanel";
import { SieveSizePicker } from "../../components/sieve/SieveSizePicker";
import { isSieveStarted } from "../../domain/sieve/sieve";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { useSieve } from "../../hooks/useSieve";
import { useSieveLayout } from "../../hooks/useSieveLayout";

export function SieveScreen() {
  const { t } = useTranslation("sieve");
  const { height, isWide, isLandscape } = useLayout();
  const { sieve, restartCount, tapCell, dragOverCells, crossRemainingCells, restartSieve } =
    useSieve();
  const [pendingSize, setPendingSize] = useState(null);
  const { maxNumber } = sieve;
  const isStarted = isSieveStarted(sieve);
  const gridLayout = useSieveLayout(maxNumber);
  const isSizePickerInHeader = isWide || isLandscape;
  // A fixed height keeps the cells still while the panel below them changes.
  const portraitGridStyle = { height: height * (isWide ? 0.52 : 0.4) };

  function handleSelectSize(size) {
    if (size === maxNumber) return;
    if (isStarted) setPendingSize(size);
    else restartSieve(size);
  }

  function handleConfirmSize() {
    setPendingSize(null);
    restartSieve(pendingSize);
  }

  const sizePicker = <SieveSizePicker size={maxNumber} onChange={handleSelectSize} />;

  return (
    <Screen>
      <ScreenHeader title={t("title")}>
        {isSizePickerInHeader && sizePicker}
        <RestartButton onRestart={() => restartSieve(maxNumber)} />
      </ScreenHeader>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={isLandscape ? styles.flexiblePane : portraitGridStyle}>
          <SieveGrid
            key={restartCount}
            sieve={sieve}
            layout={gridLayout}
            onTap={tapCell}
            onDrag={dragOverCells}
          />
        </View>
        <SievePanel
          sieve={sieve}
          isGridScrollable={gridLayout.isScrollable}
          onCrossRemaining={crossRemainingCells}
          style={isLandscape ? styles.sidePane : styles.flexiblePane}
        >
          {!isSizePickerInHeader && sizePicker}
        </SievePanel>
      </View>
      {pendingSize !== null && (
        <ConfirmDialog
          title={t("size.confirmTitle", { value: pendingSize })}
          message={t("size.confirmMessage")}
          confirmLabel={t("size.confirm")}
          onConfirm={handleConfirmSize}
          onCancel={() => setPendingSize(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm },
  landscapeBody: { flexDirection: "row", gap: spacing.lg },
  flexiblePane: { flex: 1 },
  sidePane: { width: "44%", maxWidth: 340 },
});
