import AsyncStorage from "@react-native-async-storage/async-storage";

/** Asynchronous string storage. `get` resolves to `null` for a missing key. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
