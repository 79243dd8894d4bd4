import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import Svg, { Polygon } from "react-native-svg";

import { layOutGears } from "../../domain/gears/geometry";
import { Gear } from "./Gear";
import { GEAR_IDENTITIES } from "./gearIdentities";

const POINTER_SIZE = 16;

/**
 * Meshed gears, as large as `width` and `height` allow. `passedToothCount` is an optional shared
 * value that rotates them. With `pointerColor`, a fixed pointer shows where each marker starts.
 */
export function GearTrain({ toothCounts, width, height, passedToothCount, pointerColor }) {
  const initialToothCount = useSharedValue(0);
  const layout = layOutGears(toothCounts);
  const pointerHeight = pointerColor ? POINTER_SIZE : 0;
  const scale = Math.min(width / layout.width, (height - pointerHeight) / layout.height);

  return (
    <View style={{ width: layout.width * scale, height: layout.height * scale + pointerHeight }}>
      {layout.gears.map((gear, index) => (
        <View
          key={index}
          style={[
            styles.gear,
            {
              left: (gear.centerX - gear.outerRadius) * scale,
              top: (layout.height / 2 - gear.outerRadius) * scale,
            },
          ]}
        >
          {pointerColor && (
            <Svg width={POINTER_SIZE} height={POINTER_SIZE} viewBox="0 0 16 16">
              <Polygon
                points="2,2 14,2 8,12"
                fill={pointerColor}
                stroke={pointerColor}
                strokeWidth={3}
                strokeLinejoin="round"
              />
            </Svg>
          )}
          <Gear
            gear={gear}
            tone={GEAR_IDENTITIES[index].tone}
            scale={scale}
            passedToothCount={passedToothCount ?? initialToothCount}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ gear: { position: "absolute", alignItems: "center" } });
