import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { listGridNumbers } from "../../domain/games/juniperRules";
import { colors, palettes } from "../../helpers/theme";

const COLUMN_COUNT = 10;
const ROW_COUNT = 10;
const CELL_WIDTH = 20;
const CELL_HEIGHT = 10;

/** A hundred square whose first `gridSize` cells are filled. It grows to fill its card. */
export function GridPreview({ gridSize }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT * CELL_WIDTH} ${ROW_COUNT * CELL_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        {listGridNumbers(COLUMN_COUNT * ROW_COUNT).map((number, index) => (
          <Rect
            key={number}
            x={(index % COLUMN_COUNT) * CELL_WIDTH + 1}
            y={Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT + 1}
            width={CELL_WIDTH - 2}
            height={CELL_HEIGHT - 2}
            rx={2.5}
            fill={number <= gridSize ? palettes.purple.fill : colors.track}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 60 } });
