import { useReducer } from "react";
import { useSelector } from "react-redux";

import { selectLanguage } from "../context/settingsSlice";
import { parseInteger } from "../domain/arithmetic/parseInteger";

/** Keypad input stops here; the longest valid entry is 13 characters with group separators. */
const MAX_KEYPAD_TEXT_LENGTH = 13;

/** Returns `text` after the Keypad key `key`: a digit, "backspace" or "clear". */
export function applyKey(text, key) {
  if (key === "clear") return "";
  if (key === "backspace") return text.slice(0, -1);
  return text.length < MAX_KEYPAD_TEXT_LENGTH ? text + key : text;
}

function reduceEntry(state, action) {
  switch (action.type) {
    case "fieldFocused":
      return { ...state, activeName: action.name };
    case "textChanged":
      return { ...state, texts: { ...state.texts, [action.name]: action.text } };
    case "keyPressed": {
      const text = applyKey(state.texts[state.activeName] ?? "", action.key);
      return { ...state, texts: { ...state.texts, [state.activeName]: text } };
    }
    case "textsReplaced":
      return { activeName: action.activeName, texts: action.texts };
  }
}

/**
 * Holds the text of one or more number fields. `ranges` maps each field name to `{ min, max }`.
 * Spread `fields[name]` on a NumberField, and pass `pressKey` to the Keypad.
 * `values` maps each name to its integer, and is `null` unless every field is valid.
 */
export function useNumberEntry(ranges) {
  const language = useSelector(selectLanguage);
  const names = Object.keys(ranges);
  const firstName = names[0];
  const [state, dispatch] = useReducer(reduceEntry, { activeName: firstName, texts: {} });

  const fields = Object.fromEntries(
    names.map((name) => {
      const text = state.texts[name] ?? "";
      const { status, value } = parseInteger(text, { ...ranges[name], language });
      const field = {
        ...ranges[name],
        text,
        value,
        isInvalid: status === "invalid",
        isActive: name === state.activeName,
        onChangeText: (newText) => dispatch({ type: "textChanged", name, text: newText }),
        onFocus: () => dispatch({ type: "fieldFocused", name }),
      };
      return [name, field];
    }),
  );
  const isValid = names.every((name) => fields[name].value !== null);

  return {
    fields,
    values: isValid ? Object.fromEntries(names.map((name) => [name, fields[name].value])) : null,
    pressKey: (key) => dispatch({ type: "keyPressed", key }),
    replaceTexts: (texts) => dispatch({ type: "textsReplaced", texts, activeName: firstName }),
  };
}
