import { getStorageKey, serializeCollection } from "../../src/context/persistence/collections";

/**
 * Returns an in-memory implementation of the storage service. `collections` maps collection names to
 * their initial data, and `rawValues` maps storage keys to strings. `values` exposes the content.
 */
export function createMemoryStorage(collections = {}, rawValues = {}) {
  const values = new Map(Object.entries(rawValues));
  for (const [name, data] of Object.entries(collections)) {
    values.set(getStorageKey(name), serializeCollection(data));
  }

  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    /** Returns the stored data of a collection, or `undefined` if it was never written. */
    getCollection: (name) => JSON.parse(values.get(getStorageKey(name)) ?? "{}").data,
  };
}
