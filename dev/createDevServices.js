import { playSound } from "../src/services/playSound";
import { storage } from "../src/services/storage";
import { createMemoryStorage } from "../test/fakes/createMemoryStorage";
import { SAMPLE_RESULTS_FILE } from "./sampleResultsFile";

const scenarioContext = require.context("./scenarios");
const SCENARIOS = Object.assign({}, ...scenarioContext.keys().map(scenarioContext));

/**
 * Returns the services of the dev entry. Without `scenarioName`, only `pickResultsFile` is a stand-in.
 * A scenario is a named export of a file in scenarios/, with these optional properties:
 * `collections` and `rawValues` (initial storage), `storageOverrides` and `pickResultsFile`.
 */
export function createDevServices({ scenarioName, language }) {
  const services = { storage, playSound, pickResultsFile: async () => SAMPLE_RESULTS_FILE };
  if (!scenarioName) return services;

  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`Unknown scenario "${scenarioName}".`);

  const settings = { language: language ?? "fr", sound: false };
  const memoryStorage = createMemoryStorage(
    { settings, ...scenario.collections },
    scenario.rawValues,
  );
  return {
    playSound,
    storage: { ...memoryStorage, ...scenario.storageOverrides },
    pickResultsFile: scenario.pickResultsFile ?? services.pickResultsFile,
  };
}
