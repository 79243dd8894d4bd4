import { configureStore } from "@reduxjs/toolkit";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";

import { createI18n } from "../../src/helpers/i18n";

/** Returns a render wrapper with only what translation and number formatting need. */
export function createTextWrapper(language) {
  const state = { settings: { language } };
  const store = configureStore({ reducer: () => state });
  const i18n = createI18n(language);

  return function TextWrapper({ children }) {
    return (
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </Provider>
    );
  };
}
