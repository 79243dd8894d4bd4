import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { AppText } from "../AppText";

export const ROW_HEIGHT = 34;
const BLOCK_GAP = 3;
const MIN_PADDED_BLOCK_WIDTH = 70;

function Block({ label, palette, width, isFilled }) {
  const isPadded = width >= MIN_PADDED_BLOCK_WIDTH;
  const blockStyle = {
    width: width - BLOCK_GAP,
    backgroundColor: isFilled ? palette.fill : palette.tint,
    borderColor: isFilled ? palette.shade : palette.border,
  };

  return (
    <View style={[styles.block, isPadded && styles.paddedBlock, blockStyle]}>
      <AppText
        variant="number"
        size={isPadded ? 17 : 14}
        color={isFilled ? palette.onFill : palette.text}
        isFixedSize
      >
        {label}
      </AppText>
    </View>
  );
}

/** One block per rotation of a gear, up to `lcm`. If `lcm` is `null`, only the first is shown. */
export function MultiplesRow({ identity, toothCount, lcm, blockWidth }) {
  const { t } = useTranslation("gears");
  const { formatInteger, formatIntegerList } = useFormat();
  const multiples = Array.from(
    { length: lcm === null ? 1 : lcm / toothCount },
    (_, index) => (index + 1) * toothCount,
  );
  const label = t("multiples.row", {
    name: identity.name,
    multiples: formatIntegerList(multiples),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {multiples.map((multiple) => (
        <Block
          key={multiple}
          label={formatInteger(multiple)}
          palette={palettes[identity.tone]}
          width={blockWidth}
          isFilled={multiple === lcm}
        />
      ))}
      {lcm === null && (
        <View style={[styles.block, styles.unknownBlock]}>
          <AppText variant="number" size={17} color={colors.textSecondary} isFixedSize>
            …
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: "row" },
  block: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: BLOCK_GAP,
    borderRadius: 10,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  paddedBlock: { alignItems: "flex-end", paddingRight: 10 },
  unknownBlock: {
    flex: 1,
    alignItems: "flex-start",
    paddingLeft: 10,
    borderBottomWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
});
