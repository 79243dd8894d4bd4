import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatSeed, parseSeed } from "../domain/seed";
import { applyKey } from "../hooks/useNumberEntry";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Keypad } from "./Keypad";
import { NumberField } from "./NumberField";

function SeedDialog({ seed, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const [text, setText] = useState(seed === null ? "" : formatSeed(seed));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { status, value } = parseSeed(text);

  function handleSubmit() {
    setIsSubmitted(true);
    if (status !== "invalid") onSubmit(value);
  }

  const actions = [
    seed === null
      ? { label: t("actions.cancel"), onPress: onCancel }
      : { label: t("seed.remove"), onPress: () => onSubmit(null) },
    { label: t("seed.apply"), tone: "green", onPress: handleSubmit },
  ];

  return (
    <Dialog
      title={t("seed.label")}
      message={t("seed.help")}
      actions={actions}
      maxWidth={420}
      onDismiss={onCancel}
    >
      <NumberField
        label={t("seed.label")}
        text={text}
        isActive
        isInvalid={isSubmitted && status === "invalid"}
        errorMessage={t("seed.error")}
        onChangeText={setText}
        onSubmit={handleSubmit}
      />
      <Keypad onKeyPress={(key) => setText((previousText) => applyKey(previousText, key))} />
    </Dialog>
  );
}

/** Shows and edits the optional class code. `seed` is an integer from 0 to 9999, or `null`. */
export function SeedPicker({ seed, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function handleSubmit(newSeed) {
    setIsEditing(false);
    onChange(newSeed);
  }

  return (
    <>
      <Button
        label={seed === null ? t("seed.add") : t("seed.value", { seed: formatSeed(seed) })}
        icon="people"
        tone={seed === null ? "neutral" : "yellow"}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SeedDialog seed={seed} onSubmit={handleSubmit} onCancel={() => setIsEditing(false)} />
      )}
    </>
  );
}
