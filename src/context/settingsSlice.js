import { createSlice } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS } from "../domain/records/settings";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    languageChanged(settings, { payload: language }) {
      settings.language = language;
    },
    soundChanged(settings, { payload: isEnabled }) {
      settings.sound = isEnabled;
    },
  },
});

export const { languageChanged, soundChanged } = settingsSlice.actions;

export const selectLanguage = (state) => state.settings.language;
export const selectIsSoundEnabled = (state) => state.settings.sound;
