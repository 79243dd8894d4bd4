import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../helpers/theme";
import { useLayout } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";

const KEY_ROWS = [
  ["7", "8", "9"],
  ["4", "5", "6"],
  ["1", "2", "3"],
  ["clear", "0", "backspace"],
];

function Key({ keyName, onKeyPress }) {
  const { t } = useTranslation();
  const isDigit = keyName.length === 1;

  return (
    <PressableSurface
      label={isDigit ? keyName : t(`keypad.${keyName}`)}
      depth={3}
      style={styles.key}
      onPress={() => onKeyPress(keyName)}
    >
      {keyName === "backspace" ? (
        <Icon name="backspace-outline" size={28} />
      ) : (
        <AppText variant="number" size={26}>
          {isDigit ? keyName : t("keypad.clearSymbol")}
        </AppText>
      )}
    </PressableSurface>
  );
}

/** The on-screen keypad of wide windows; renders nothing in compact ones. Grows to fill its column. */
export function Keypad({ onKeyPress, style }) {
  const { isWide } = useLayout();
  if (!isWide) return null;

  return (
    <View style={[styles.keypad, style]}>
      {KEY_ROWS.map((keyNames) => (
        <View key={keyNames[0]} style={styles.row}>
          {keyNames.map((keyName) => (
            <Key key={keyName} keyName={keyName} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 460, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE + spacing.xs },
});
