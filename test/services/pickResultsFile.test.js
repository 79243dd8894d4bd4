import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { pickResultsFile } from "../../src/services/pickResultsFile";
import { selectPickerFile } from "../fakes/selectPickerFile";
import { readSampleBytes } from "../fixtures/readSampleFile";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const FIFTY_MEGABYTES = 50 * 1024 * 1024;

function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

let readBytes;

beforeEach(() => {
  readBytes = jest.spyOn(File.prototype, "bytes");
});

afterEach(() => {
  readBytes.mockRestore();
});

test("resolves to null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(pickResultsFile()).resolves.toBeNull();
});

test("decodes UTF-8 without its byte order mark", async () => {
  selectPickerFile(encodeText("\uFEFFZoé;A"));
  await expect(pickResultsFile()).resolves.toBe("Zoé;A");
});

test("reads a CSV file that Windows labelled as an Excel file", async () => {
  selectPickerFile(encodeText("Zoé;A"), { mimeType: "application/vnd.ms-excel" });
  await expect(pickResultsFile()).resolves.toBe("Zoé;A");
});

test("reads a file that has no name, type or size", async () => {
  selectPickerFile(encodeText("Zoé;A"), { name: null, mimeType: null, size: null });
  await expect(pickResultsFile()).resolves.toBe("Zoé;A");
});

test("refuses invalid-windows-1252.csv", async () => {
  selectPickerFile(readSampleBytes("invalid-windows-1252.csv"));
  await expect(pickResultsFile()).rejects.toMatchObject({ code: "invalidEncoding" });
});

test("refuses a 50 MB file unread", async () => {
  selectPickerFile(encodeText("Zoé;A"), { size: FIFTY_MEGABYTES });

  await expect(pickResultsFile()).rejects.toMatchObject({ code: "fileTooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([null, 0])("measures the copy when the picker reports the size %s", async (size) => {
  selectPickerFile(new Uint8Array(1024 * 1024 + 1), { size });

  await expect(pickResultsFile()).rejects.toMatchObject({ code: "fileTooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  { name: "Résultats.XLSX", mimeType: null },
  { name: "resultats.pdf", mimeType: "application/octet-stream" },
  { name: "1000023", mimeType: "image/jpeg", size: FIFTY_MEGABYTES },
])("refuses $name as not a text file", async (assetFields) => {
  selectPickerFile(encodeText("PK"), assetFields);
  await expect(pickResultsFile()).rejects.toMatchObject({ code: "notTextFile" });
});

test("deletes the cached copy after reading it", async () => {
  const copy = selectPickerFile(encodeText("Zoé;A"));
  await pickResultsFile();
  expect(copy.exists).toBe(false);
});

test("deletes the cached copy when reading fails", async () => {
  const copy = selectPickerFile(encodeText("Zoé;A"));
  readBytes.mockRejectedValue(new Error("Simulated read failure."));

  await expect(pickResultsFile()).rejects.toThrow("Simulated read failure.");
  expect(copy.exists).toBe(false);
});

test("resolves to the text when the copy cannot be deleted", async () => {
  selectPickerFile(encodeText("Zoé;A"));
  jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
    throw new Error("Simulated deletion failure.");
  });

  await expect(pickResultsFile()).resolves.toBe("Zoé;A");
});

test("never deletes a content URI", async () => {
  const original = selectPickerFile(encodeText("Zoé;A"), {
    uri: "content://documents/resultats.csv",
  });
  await pickResultsFile();
  expect(original.exists).toBe(true);
});
