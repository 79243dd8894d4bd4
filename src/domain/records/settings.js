export const LANGUAGES = ["fr", "en"];

export const DEFAULT_SETTINGS = { language: "fr", sound: false };

export function isSettings(record) {
  return LANGUAGES.includes(record.language) && typeof record.sound === "boolean";
}
