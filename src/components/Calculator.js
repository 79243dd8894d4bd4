import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { spacing } from "../helpers/theme";
import { useLayout } from "../hooks/useLayout";
import { useNumberEntry } from "../hooks/useNumberEntry";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CalculatorPlaceholder } from "./CalculatorPlaceholder";
import { Keypad } from "./Keypad";
import { NumberField } from "./NumberField";
import { SplitLayout } from "./SplitLayout";

/**
 * Number fields, keypad and Calculate button beside a result.
 * - `fields`: `{ [name]: { label, min, max } }`.
 * - `renderResult(values)` is called only while the fields hold the calculated values.
 * - `placeholder`: the props of CalculatorPlaceholder, shown the rest of the time.
 * - `header` is shown above the fields, and `renderNote(fields)` below them.
 * - `secondaryAction`: the props of a second Button, whose `onPress(values)` shows no result.
 */
export function Calculator({
  fields,
  tone,
  header,
  placeholder,
  secondaryAction,
  renderNote,
  renderResult,
}) {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const entry = useNumberEntry(fields);
  const [calculatedValues, setCalculatedValues] = useState(null);
  const { values, pressKey, replaceTexts } = entry;
  const names = Object.keys(fields);
  const isResultCurrent =
    values !== null && names.every((name) => values[name] === calculatedValues?.[name]);

  function handleCalculate() {
    if (values === null) return;
    if (!isResultCurrent) setCalculatedValues(values);
    Keyboard.dismiss();
  }

  function handleSecondaryAction() {
    Keyboard.dismiss();
    secondaryAction.onPress(values);
  }

  function handleSelectExample(example) {
    replaceTexts(Object.fromEntries(Object.entries(example).map(([name, n]) => [name, String(n)])));
    setCalculatedValues(example);
  }

  const inputPane = (
    <>
      {header}
      {isWide && <AppText variant="label">{t("numberField.rangeHint", fields[names[0]])}</AppText>}
      <View style={isShort ? styles.inputRow : styles.inputColumn}>
        {names.map((name) => (
          <NumberField
            key={name}
            {...entry.fields[name]}
            onSubmit={handleCalculate}
            style={isShort && styles.rowField}
          />
        ))}
        <Keypad onKeyPress={pressKey} />
        <View style={[styles.actions, !isWide && styles.compactActions]}>
          <Button
            label={t("actions.calculate")}
            icon="arrow-forward"
            tone={tone}
            disabled={values === null}
            onPress={handleCalculate}
            style={styles.action}
          />
          {secondaryAction && (
            <Button
              {...secondaryAction}
              disabled={values === null}
              onPress={handleSecondaryAction}
              style={styles.action}
            />
          )}
        </View>
      </View>
      {renderNote?.(entry.fields)}
    </>
  );

  return (
    <SplitLayout
      narrowPane="start"
      start={inputPane}
      end={
        isResultCurrent ? (
          <CalculatorResult
            key={Object.values(calculatedValues).join()}
            values={calculatedValues}
            renderResult={renderResult}
          />
        ) : (
          <CalculatorPlaceholder {...placeholder} tone={tone} onSelect={handleSelectExample} />
        )
      }
    />
  );
}

/** A component boundary, so that a change of focus does not render the result again. */
function CalculatorResult({ values, renderResult }) {
  return renderResult(values);
}

const styles = StyleSheet.create({
  inputColumn: { flexGrow: 1, gap: spacing.md },
  inputRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  rowField: { flex: 1 },
  actions: { gap: spacing.sm },
  compactActions: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1 },
});
