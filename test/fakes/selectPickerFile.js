import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

/**
 * Makes the picker return a cached copy that holds `bytes`, and returns that copy. `assetFields`
 * override what the picker reports. The test file must mock expo-document-picker; jest-expo already
 * replaces the native module of expo-file-system with an in-memory file system.
 */
export function selectPickerFile(bytes, assetFields = {}) {
  const copy = new File(assetFields.uri ?? Paths.join(Paths.cache, "copy.csv"));
  copy.create({ intermediates: true, overwrite: true });
  copy.write(bytes);
  const asset = { uri: copy.uri, name: "resultats.csv", mimeType: "text/csv", size: bytes.length };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, ...assetFields }] });
  return copy;
}
