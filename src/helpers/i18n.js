// Hermes has no Intl.PluralRules. The polyfill is forced so that tests use the same implementation.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import { createInstance } from "i18next";

import { en } from "../locales/en";
import { fr } from "../locales/fr";
import { formatInteger } from "./format";

/**
 * Returns an i18next instance for `language`. `{{value, integer}}` groups a number's digits.
 * Text typed or imported by users is never an interpolation value, because i18next would expand
 * placeholders that it contains; render it in its own element.
 */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { fr, en },
    ns: Object.keys(fr),
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add("integer", (value) => formatInteger(value, language));
  return i18n;
}
