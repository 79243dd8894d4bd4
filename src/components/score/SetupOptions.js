import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";

function Option({ label, description, icon, isSelected, tone, onPress }) {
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
      style={styles.option}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      onPress={onPress}
    >
      {isWide && icon && <Icon name={icon} size={44} color={palette.onFill} />}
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
 * One setting of a SetupLayout, as a row of tiles that shares the free height.
 * `options` is `[{ value, label, description?, icon? }]`; icons are shown in wide windows.
 */
export function SetupOptions({ label, options, value, tone, onChange }) {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Option
            key={option.value}
            {...option}
            isSelected={option.value === value}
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
  row: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  option: { flex: 1 },
  face: { minHeight: 48, padding: spacing.xs },
  wideFace: { padding: spacing.md, gap: spacing.xs },
});
