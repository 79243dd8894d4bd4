import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../../helpers/theme";
import { AppText } from "../../AppText";
import { Equality } from "./Equality";

/** One worked step: an `equality`, a `note` in words, or both. */
export function StepLine({ equality, note, tones, size, noteSize }) {
  return (
    <View style={styles.line}>
      {equality && <Equality text={equality} tones={tones} size={size} />}
      {note && (
        <AppText
          variant="secondary"
          size={noteSize}
          weight={equality ? "medium" : "bold"}
          color={equality ? colors.textSecondary : colors.textPrimary}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xl,
    rowGap: 2,
  },
  note: { flexShrink: 1 },
});
