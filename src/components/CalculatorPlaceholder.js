import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, palettes, radii, spacing } from "../helpers/theme";
import { useFormat } from "../hooks/useFormat";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { EmptyState } from "./EmptyState";
import { PressableSurface } from "./PressableSurface";

/** The empty state of a Calculator. Each of `examples` maps field names to values to try. */
export function CalculatorPlaceholder({ illustration, title, message, examples, tone, onSelect }) {
  const { formatIntegerList } = useFormat();
  const palette = palettes[tone];

  return (
    <Card style={styles.card}>
      <EmptyState illustration={illustration} title={title} message={message}>
        <View style={styles.examples}>
          {examples.map((example) => {
            const label = formatIntegerList(Object.values(example));
            return (
              <PressableSurface
                key={label}
                label={label}
                faceColor={palette.tint}
                shadeColor={palette.border}
                radius={radii.cell}
                depth={3}
                faceStyle={styles.example}
                onPress={() => onSelect(example)}
              >
                <AppText variant="number" size={19} color={palette.text}>
                  {label}
                </AppText>
              </PressableSurface>
            );
          })}
        </View>
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  examples: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  example: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
