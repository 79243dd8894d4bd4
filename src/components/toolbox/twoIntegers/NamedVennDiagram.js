import { StyleSheet, View } from "react-native";

import { palettes } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { VennDiagram } from "./VennDiagram";

const NAME_SIZE_RATIO = 0.06;

/** A VennDiagram, which takes the other props, with `a` and `b` above their circles. */
export function NamedVennDiagram({ a, b, width, ...diagramProps }) {
  const { formatInteger } = useFormat();
  const size = width * NAME_SIZE_RATIO;

  return (
    <View style={{ width }}>
      <View style={styles.names}>
        <AppText variant="number" size={size} color={palettes.blue.text} isFixedSize>
          {formatInteger(a)}
        </AppText>
        <AppText variant="number" size={size} color={palettes.yellow.text} isFixedSize>
          {formatInteger(b)}
        </AppText>
      </View>
      <VennDiagram {...diagramProps} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", justifyContent: "space-around", marginBottom: 2 },
});
