import { en } from "../../src/locales/en";
import { fr } from "../../src/locales/fr";

function listEntries(node, keyPath = []) {
  if (typeof node === "string") return [[keyPath.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...keyPath, key]));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function findKeys(entries, pattern) {
  return entries.filter(([, text]) => pattern.test(text)).map(([key]) => key);
}

const frenchEntries = listEntries(fr);
const englishEntries = listEntries(en);

test("both languages have the same keys and placeholders", () => {
  const indexPlaceholders = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [key, listPlaceholders(text)]));
  const sharedFrenchEntries = frenchEntries.filter(([key]) => !key.endsWith("_many"));

  expect(indexPlaceholders(sharedFrenchEntries)).toEqual(indexPlaceholders(englishEntries));
});

test("every French plural has the form for millions", () => {
  const keys = frenchEntries.map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => key.endsWith("_other"))
    .map((key) => key.replace(/_other$/, "_many"));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

test("French has a no-break space before double punctuation and inside guillemets", () => {
  expect(findKeys(frenchEntries, /[^\u00A0][:;?!%»](\s|$)|«[^\u00A0]/)).toEqual([]);
});

test("both languages use the typographic apostrophe", () => {
  expect(findKeys([...frenchEntries, ...englishEntries], /'/)).toEqual([]);
});
