import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { MAX_FONT_SCALE, spacing } from "../helpers/theme";
import { useLayout } from "../hooks/useLayout";
import { useNumberEntry } from "../hooks/useNumberEntry";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CalculatorPlaceholder } from "./CalculatorPlaceholder";
import { Keypad } from "./Keypad";
import { NumberField } from "./NumberField";
import { SplitLayout } from "./SplitLayout";

const ERROR_TEXT_HEIGHT = 42;

/**
 * Number fields, keypad and Calculate button, with a result.
 * - `fields`: `{ [name]: { label, min, max } }`.
 * - `renderResult(values)` is shown from Calculate until the next edit.
 * - `placeholder`: the props of CalculatorPlaceholder, shown the rest of the time.
 * - `header` is shown above the fields, and `renderNote(fields)` above the placeholder.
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
  const { isWide, isShort, isLandscape } = useLayout();
  const entry = useNumberEntry(fields);
  const [isCalculated, setIsCalculated] = useState(false);
  const { values, pressKey, replaceTexts } = entry;
  const names = Object.keys(fields);
  const { min, max } = fields[names[0]];
  const hasError = names.some((name) => entry.fields[name].isInvalid);

  function handleKeyPress(key) {
    pressKey(key);
    setIsCalculated(false);
  }

  function handleChangeText(name, text) {
    entry.fields[name].onChangeText(text);
    setIsCalculated(false);
  }

  function handleCalculate() {
    setIsCalculated(true);
    Keyboard.dismiss();
  }

  function handleSecondaryAction() {
    Keyboard.dismiss();
    secondaryAction.onPress(values);
  }

  function handleSelectExample(example) {
    replaceTexts(Object.fromEntries(Object.entries(example).map(([name, n]) => [name, String(n)])));
    setIsCalculated(true);
  }

  // In portrait the keypad is beside the fields, and the result takes the full width below them.
  const inputPane = (
    <View style={styles.inputPane}>
      <View style={styles.form}>
        {header}
        <View style={isShort ? styles.inputRow : styles.inputColumn}>
          {names.map((name) => (
            <NumberField
              key={name}
              {...entry.fields[name]}
              onChangeText={(text) => handleChangeText(name, text)}
              onSubmit={handleCalculate}
              style={isShort && styles.rowField}
            />
          ))}
          {isWide && !hasError && <RangeHint min={min} max={max} />}
          {isLandscape && <Keypad onKeyPress={handleKeyPress} />}
          <CalculatorActions
            tone={tone}
            secondaryAction={secondaryAction}
            isDisabled={values === null}
            onCalculate={handleCalculate}
            onSecondaryAction={handleSecondaryAction}
          />
        </View>
      </View>
      {!isLandscape && <Keypad onKeyPress={handleKeyPress} style={styles.sideKeypad} />}
    </View>
  );

  return (
    <SplitLayout
      isSplit={isWide && isLandscape}
      narrowPane="start"
      start={inputPane}
      end={
        isCalculated && values !== null ? (
          renderResult(values)
        ) : (
          <>
            {renderNote?.(entry.fields)}
            <CalculatorPlaceholder {...placeholder} tone={tone} onSelect={handleSelectExample} />
          </>
        )
      }
    />
  );
}

/** Takes the height of the two-line error that replaces it, so that the keys below stay still. */
function RangeHint({ min, max }) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const minHeight = ERROR_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <AppText variant="secondary" style={[styles.rangeHint, { minHeight }]}>
      {t("numberField.rangeHint", { min, max })}
    </AppText>
  );
}

function CalculatorActions({ tone, secondaryAction, isDisabled, onCalculate, onSecondaryAction }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const buttonProps = { disabled: isDisabled, style: styles.action };

  return (
    <View style={[styles.actions, !isWide && styles.compactActions]}>
      <Button
        {...buttonProps}
        label={t("actions.calculate")}
        icon="arrow-forward"
        tone={tone}
        onPress={onCalculate}
      />
      {secondaryAction && (
        <Button {...secondaryAction} {...buttonProps} onPress={onSecondaryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inputPane: { flexGrow: 1, flexDirection: "row", gap: spacing.lg },
  form: { flex: 1, gap: spacing.md },
  sideKeypad: { flexBasis: 0 },
  inputColumn: { flexGrow: 1, gap: spacing.md },
  inputRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  rowField: { flex: 1 },
  rangeHint: { marginTop: spacing.sm - spacing.md, paddingHorizontal: spacing.xs },
  actions: { gap: spacing.sm },
  compactActions: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1 },
});
