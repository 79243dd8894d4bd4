import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";

function Option({ label, description, icon, example, isSelected, isStacked, tone, onPress }) {
  const { isWide } = useLayout();
  const palette = palettes[isSelected ? tone : "neutral"];
  const textProps = { color: palette.onFill, align: "center" };

  return (
    <PressableSurface
      role="radio"
      label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      faceColor={palette.fill}
      shadeColor={palette.shade}
      style={isStacked ? styles.stackedOption : styles.rowOption}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      onPress={onPress}
    >
      {isWide && icon && <Icon name={icon} size={44} color={palette.onFill} />}
      {isWide && example && (
        <AppText variant="result" size={44} isFixedSize {...textProps}>
          {example}
        </AppText>
      )}
      <AppText variant="heading" size={isWide ? 24 : 17} {...textProps}>
        {label}
      </AppText>
      {description && (
        <AppText variant="secondary" size={isWide ? 15 : 13} {...textProps}>
          {description}
        </AppText>
      )}
    </PressableSurface>
  );
}

/**
 * One setting of a SetupLayout, as a row of tiles (a column if `isStacked`) that shares the free
 * height. `options` is `[{ value, label, description?, icon?, example? }]`. An icon or an example, a
 * short formula, is shown in wide windows only.
 */
export function SetupOptions({ label, options, value, tone, isStacked = false, onChange }) {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={[styles.options, !isStacked && styles.row]}>
        {options.map((option) => (
          <Option
            key={option.value}
            {...option}
            isSelected={option.value === value}
            isStacked={isStacked}
            tone={tone}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, gap: 6 },
  options: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: "row" },
  rowOption: { flex: 1 },
  stackedOption: { flexGrow: 1 },
  face: { minHeight: 48, paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  wideFace: { paddingVertical: spacing.md, gap: spacing.xs },
});
