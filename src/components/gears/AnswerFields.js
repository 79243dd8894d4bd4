import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ROTATION_COUNT_RANGE } from "../../domain/gears/solution";
import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { FieldError } from "../FieldError";
import { HighlightedText } from "../HighlightedText";
import { NumberField } from "../NumberField";

/** The question and one field per gear. `fields` comes from `useNumberEntry`, by gear name. */
export function AnswerFields({ fields, isEditable, onSubmit }) {
  const { t } = useTranslation("gears");
  const { isWide } = useLayout();

  return (
    <View style={styles.form}>
      <HighlightedText
        text={t("question")}
        highlightColor={palettes.blue.fill}
        variant="heading"
        role="heading"
        size={isWide ? 21 : 17}
      />
      <View style={styles.fields}>
        {Object.entries(fields).map(([name, field]) => (
          <NumberField
            key={name}
            {...field}
            label={t("field", { name })}
            shortLabel={name}
            isEditable={isEditable}
            hasErrorMessage={false}
            onSubmit={onSubmit}
            style={styles.field}
          />
        ))}
      </View>
      {Object.values(fields).some(({ isInvalid }) => isInvalid) && (
        <FieldError message={t("common:numberField.rangeError", ROTATION_COUNT_RANGE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  field: { flexGrow: 1, flexBasis: 102 },
});
