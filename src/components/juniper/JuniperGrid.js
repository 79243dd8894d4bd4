import { StyleSheet, View } from "react-native";

import { getPlayer, listGridNumbers } from "../../domain/games/juniperRules";
import { chunkItems } from "../../helpers/chunkItems";
import { MIN_TOUCH_SIZE } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { ScrollArea } from "../ScrollArea";
import { JuniperCell } from "./JuniperCell";
import { PLAYER_TONES } from "./playerTones";

const WIDE_METRICS = {
  20: { landscapeColumnCount: 5, portraitColumnCount: 4, fontSize: 46, gap: 12 },
  40: { landscapeColumnCount: 8, portraitColumnCount: 5, fontSize: 32, gap: 10 },
  60: { landscapeColumnCount: 10, portraitColumnCount: 6, fontSize: 27, gap: 8 },
  100: { landscapeColumnCount: 10, portraitColumnCount: 10, fontSize: 22, gap: 5 },
};
/** Grids 20 and 40 have fewer than ten columns, which keeps their cells at a full touch size. */
const COMPACT_METRICS = {
  20: { landscapeColumnCount: 5, portraitColumnCount: 4, fontSize: 26, gap: 6 },
  40: { landscapeColumnCount: 8, portraitColumnCount: 5, fontSize: 20, gap: 4 },
  60: { landscapeColumnCount: 10, portraitColumnCount: 10, fontSize: 16, gap: 3 },
  100: { landscapeColumnCount: 10, portraitColumnCount: 10, fontSize: 14, gap: 3 },
};
const MIN_COMPACT_ROW_HEIGHT = 28;

/** Fills the free space with the numbers of `game`. `rejection` is the illegal tap to flash. */
export function JuniperGrid({ game, rejection, onNumberPress }) {
  const { isWide, isLandscape } = useLayout();
  const { mode, gridSize, used, current } = game;
  const metrics = (isWide ? WIDE_METRICS : COMPACT_METRICS)[gridSize];
  const { fontSize, gap } = metrics;
  const columnCount = isLandscape ? metrics.landscapeColumnCount : metrics.portraitColumnCount;
  const rowStyle = [
    styles.row,
    { gap, minHeight: isWide ? MIN_TOUCH_SIZE : MIN_COMPACT_ROW_HEIGHT },
  ];
  const rows = chunkItems(listGridNumbers(gridSize), columnCount);

  function renderCell(number) {
    const moveIndex = used.indexOf(number);
    return (
      <JuniperCell
        key={number}
        number={number}
        moveNumber={moveIndex + 1}
        tone={moveIndex === -1 ? "neutral" : PLAYER_TONES[getPlayer(mode, moveIndex)]}
        isCurrent={number === current}
        rejectionId={number === rejection?.number ? rejection.id : null}
        fontSize={fontSize}
        onPress={onNumberPress}
      />
    );
  }

  return (
    <ScrollArea testID="number-grid" style={styles.grid} contentStyle={{ gap }}>
      {rows.map((row) => (
        <View key={row[0]} style={rowStyle}>
          {row.map(renderCell)}
        </View>
      ))}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexGrow: 1, flexDirection: "row" },
});
