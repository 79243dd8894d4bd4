import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../helpers/theme";
import { Button } from "../Button";

/** An ordinary class fits in one page. */
const PAGE_SIZE = 40;

/** Renders the first page of `items`, and a button that appends the next one. */
export function PagedList({ items, renderItem }) {
  const { t } = useTranslation("report");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const remainingCount = items.length - visibleCount;

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {remainingCount > 0 && (
        <Button
          label={t("showMore", { remainingCount })}
          icon="chevron-down"
          style={styles.button}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { width: "100%", marginTop: spacing.sm } });
