import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Resolves to the text of the file that the user selects, or `null` if the picker is cancelled. */
export async function pickResultsFile() {
  const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
  if (canceled) return null;

  const file = new File(assets[0].uri);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(await file.bytes());
  } finally {
    file.delete();
  }
}
