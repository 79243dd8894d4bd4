import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, colors, spacing } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PupilColumns } from "./PupilColumns";

function SortButton({ sortKey, sort, onSortChange }) {
  const { t } = useTranslation("report");
  const title = t(`table.${sortKey}`);
  const isActive = sort.key === sortKey;
  const color = isActive ? colors.textPrimary : colors.textSecondary;
  const direction = sort.isDescending ? "descending" : "ascending";
  const arrowName = sort.isDescending ? "arrow-down" : "arrow-up";

  return (
    <Pressable
      role="button"
      aria-label={t("table.sortBy", { column: title })}
      aria-valuetext={isActive ? t(`table.${direction}`) : undefined}
      onPress={() => onSortChange({ key: sortKey, isDescending: isActive && !sort.isDescending })}
      style={({ pressed }) => [
        styles.button,
        sortKey === "label" && styles.labelButton,
        pressed && styles.pressedButton,
      ]}
    >
      <AppText variant="label" size={11} color={color}>
        {title}
      </AppText>
      <Icon name={isActive ? arrowName : "chevron-expand"} size={13} color={color} />
    </Pressable>
  );
}

/** The column titles. Each one sorts in ascending order first; `sort` is as in `sortResults`. */
export function PupilTableHeader({ sort, onSortChange }) {
  const { isNarrow } = useReportLayout();

  function renderButton(sortKey) {
    return <SortButton sortKey={sortKey} sort={sort} onSortChange={onSortChange} />;
  }

  return (
    <View style={styles.header}>
      <PupilColumns
        isNarrow={isNarrow}
        label={renderButton("label")}
        renderTopic={renderButton}
        total={renderButton("total")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  button: {
    alignSelf: "stretch",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  labelButton: { justifyContent: "flex-start" },
  pressedButton: { opacity: 0.55 },
});
