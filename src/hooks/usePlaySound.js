import { use } from "react";
import { useStore } from "react-redux";

import { ServicesContext } from "../context/ServicesContext";
import { selectIsSoundEnabled } from "../context/settingsSlice";

/** Returns a function that plays "tap", "correct", "incorrect" or "complete" if sound is enabled. */
export function usePlaySound() {
  const { playSound } = use(ServicesContext);
  const store = useStore();

  return async (name) => {
    if (!selectIsSoundEnabled(store.getState())) return;
    try {
      await playSound(name);
    } catch {
      // Every sound duplicates visible feedback, so an audio failure must not interrupt the user.
    }
  };
}
