import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, colors } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PupilColumns } from "./PupilColumns";

function SortButton({ sortKey, title, sort, onSortChange }) {
  const { t } = useTranslation("report");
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
  const { t } = useTranslation("report");
  const { isNarrow } = useReportLayout();

  function renderButton(sortKey, title) {
    return <SortButton sortKey={sortKey} title={title} sort={sort} onSortChange={onSortChange} />;
  }

  return (
    <View>
      <PupilColumns
        isNarrow={isNarrow}
        label={renderButton("label", t("table.label"))}
        renderTopic={(topic) => renderButton(topic, t(`quiz:topics.${topic}.shortName`))}
        total={renderButton("total", t("table.total"))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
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
