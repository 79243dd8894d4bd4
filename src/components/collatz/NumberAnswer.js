import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { START_VALUE_RANGE } from "../../domain/collatz/sequence";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { useNumberEntry } from "../../hooks/useNumberEntry";
import { Button } from "../Button";
import { Keypad } from "../Keypad";
import { NumberField } from "../NumberField";

const FIELD_RANGES = { answer: START_VALUE_RANGE };

/** The field for a numeric `part` of a question. `children` are shown below it. */
export function NumberAnswer({ part, onSubmit, children }) {
  const { t } = useTranslation("collatz");
  const { isWide, isLandscape } = useLayout();
  const { fields, values, pressKey, replaceTexts } = useNumberEntry(FIELD_RANGES);
  const label = t(`fields.${part.type}`, { term: part.term });
  // Beside the field, the button stays above the system keyboard.
  const isButtonBesideField = !(isWide && isLandscape);

  function handleSubmit() {
    if (values === null) return;
    onSubmit(values.answer);
    replaceTexts({});
  }

  const submitButton = (
    <Button
      label={t("common:actions.validate")}
      icon="checkmark"
      tone="green"
      isIconOnly={!isWide}
      disabled={values === null}
      onPress={handleSubmit}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <NumberField
          {...fields.answer}
          label={label}
          onSubmit={handleSubmit}
          style={styles.field}
        />
        {isButtonBesideField && submitButton}
      </View>
      {children}
      <Keypad onKeyPress={pressKey} style={styles.keypad} />
      {!isButtonBesideField && submitButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  keypad: { maxHeight: 560 },
  field: { flex: 1 },
});
